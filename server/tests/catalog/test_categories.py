import pytest

from tuppence.catalog.categories import derive_department, derive_product_type


@pytest.mark.parametrize(
    ("google_product_category", "product_type", "title", "expected"),
    [
        ("", "Home > Planters", "Fern pot", "Home"),
        ("Home & Garden > Kitchen & Dining > Tableware", "", "Ada", "Kitchen"),
        ("Home & Garden > Linens & Bedding > Bed Sheets", "", "Ada", "Home"),
        ("Apparel & Accessories > Clothing Accessories", "", "Ada", "Accessories"),
        ("Animals & Pet Supplies > Beds", "", "Ada", "Pets"),
        ("", "Home > Living room > Sofas", "Ada", "Furniture"),
        ("436", "L Shape", "Ada", "Furniture"),
        ("", "", "Oak table lamp with phone charger", "Lighting"),
        ("", "", "Ada - coffee table", "Furniture"),
        ("", "", "Ada", "Other"),
    ],
)
def test_department_comes_from_the_paths_or_the_title(
    google_product_category, product_type, title, expected
):
    assert derive_department(google_product_category, product_type, title) == expected


@pytest.mark.parametrize(
    ("google_product_category", "product_type", "expected"),
    [
        ("Furniture > Sofas", "Living > corner sofas > Sale", "Corner sofas"),
        ("Furniture > Sofas", "Uncategorized", "Sofas"),
        ("460", "", ""),
    ],
)
def test_product_type_is_the_last_descriptive_segment(
    google_product_category, product_type, expected
):
    assert derive_product_type(google_product_category, product_type) == expected
