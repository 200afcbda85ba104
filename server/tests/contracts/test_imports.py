import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import tuppence

PACKAGE_DIRECTORY = Path(tuppence.__file__).parent


def list_imported_names(path):
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)
        elif isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)


def build_feature_graph():
    """Map each feature to the other features that it imports."""
    graph = defaultdict(set)
    for path in PACKAGE_DIRECTORY.glob("*/**/*.py"):
        feature = path.relative_to(PACKAGE_DIRECTORY).parts[0]
        names = [name for name in list_imported_names(path) if name.startswith("tuppence.")]
        graph[feature] |= {name.split(".")[1] for name in names} - {feature}
    return {feature: imported & graph.keys() for feature, imported in graph.items()}


def test_features_import_each_other_in_no_cycle():
    # A CycleError lists the features of the cycle.
    order = list(TopologicalSorter(build_feature_graph()).static_order())

    assert order.index("core") < order.index("users") < order.index("tasks")
