import pytest
from click.testing import CliRunner

from tests.support.feeds import build_item, write_feed
from tests.support.records import list_records
from tuppence.catalog.commands import COMMANDS
from tuppence.catalog.models import CheckoutRoute, Offer, Retailer
from tuppence.catalog.search_index import LexemeFrequency

CREATE_COMMAND = (
    "create-retailer alder --name Alder --website-url https://alder.example/"
    " --delivery-pence 395 --delivery-working-days 3"
)


@pytest.fixture
def run_command(runtime):
    def run_command(command_line):
        name, *arguments = command_line.split()
        [command] = [command for command in COMMANDS if command.name == name]
        return CliRunner().invoke(command, arguments, obj=runtime, catch_exceptions=False)

    return run_command


def test_create_retailer_stores_options(session, run_command):
    run_command(f"{CREATE_COMMAND} --checkout-route shopify --free-delivery-threshold-pence 5000")

    [retailer] = list_records(session, Retailer)
    assert (retailer.website_url, retailer.checkout_route) == (
        "https://alder.example",
        CheckoutRoute.SHOPIFY,
    )
    assert (retailer.delivery_pence, retailer.free_delivery_threshold_pence) == (395, 5000)


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        (CREATE_COMMAND, "retailer alder exists already"),
        ("create-retailer birch --name Birch", "delivery-pence: Field required"),
        ("update-retailer alder --delivery-pence -1", "delivery-pence: Input should be greater"),
        ("update-retailer alder --feed-url feed.xml", "must be an http or https URL"),
        ("update-retailer birch --name Birch", "retailer birch does not exist"),
    ],
)
def test_invalid_input_fails_with_message(run_command, command_line, expected_message):
    run_command(CREATE_COMMAND)

    result = run_command(command_line)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_update_retailer_clears_only_the_empty_option(session, run_command):
    run_command(f"{CREATE_COMMAND} --free-delivery-threshold-pence 5000")

    run_command("update-retailer alder --free-delivery-threshold-pence=")

    [retailer] = list_records(session, Retailer)
    assert (retailer.delivery_pence, retailer.free_delivery_threshold_pence) == (395, None)


def test_import_feed_prints_rejected_rows_and_counts(session, retailer, run_command, tmp_path):
    path = write_feed(tmp_path, [build_item(), build_item(id="BAD", title="")])

    result = run_command(f"import-feed {retailer.slug} {path}")

    assert result.output.splitlines() == [
        "Rejected line 3 (id 'BAD'): title is missing",
        "Imported rows: 1, rejected rows: 1, new products: 1, delisted offers: 0",
    ]
    assert len(list_records(session, Offer)) == 1


def test_refused_feed_fails_and_is_listed(retailer, import_items, run_command, tmp_path):
    import_items(retailer, build_item())

    result = run_command(f"import-feed {retailer.slug} {write_feed(tmp_path, [])}")

    assert result.exit_code == 1
    assert "changed nothing: feed has no items" in run_command("list-retailers").output


def test_commands_never_print_feed_url(run_command):
    created = run_command(f"{CREATE_COMMAND} --feed-url https://feeds.example/apikey/secret")

    output = created.output + run_command("list-retailers").output

    assert "scheduled imports" in output
    assert "secret" not in output


def test_import_feed_rebuilds_search_statistics(session, run_command, tmp_path):
    run_command(CREATE_COMMAND)

    run_command(f"import-feed alder {write_feed(tmp_path, [build_item()])}")

    assert list_records(session, LexemeFrequency, lexeme="lamp")
