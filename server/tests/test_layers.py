import ast
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent.parent / "cutshot"
LAYERS = [
    ["core"],
    ["rules", "integrations"],
    ["context"],
    ["users"],
    ["auth", "notifications", "analytics"],
    ["payments", "courts", "teams", "ratings"],
    ["events", "bookings", "coaching", "payouts"],
    ["registrations", "chat"],
    ["matches"],
    ["checkout", "organizer"],
    ["account", "admin", "agenda"],
]
LAYER_INDEXES = {package: index for index, packages in enumerate(LAYERS) for package in packages}
ENTRY_SUFFIXES = ("router", "pages", "jobs", "sockets")
SHARED_SUFFIXES = ("models", "schemas")


def list_imports():
    """Yield (importing module, imported name), each as a tuple of dotted-name parts."""
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        module = path.relative_to(PACKAGE_DIRECTORY).with_suffix("").parts
        for node in ast.walk(ast.parse(path.read_text("utf-8"))):
            if isinstance(node, ast.ImportFrom | ast.Import):
                prefix = f"{node.module}." if isinstance(node, ast.ImportFrom) else ""
                for alias in node.names:
                    yield module, tuple(f"{prefix}{alias.name}".split("."))


def list_cross_package_imports():
    return [
        (module, imported[1:])
        for module, imported in list_imports()
        if imported[0] == "cutshot" and len(module) > 1 and imported[1] != module[0]
    ]


def test_services_import_lower_layers_only():
    violations = [
        (module, imported)
        for module, imported in list_cross_package_imports()
        if not module[-1].endswith(ENTRY_SUFFIXES)
        and not imported[1].endswith(SHARED_SUFFIXES)
        and LAYER_INDEXES[imported[0]] >= LAYER_INDEXES[module[0]]
    ]

    assert violations == []


def test_features_import_no_router_or_job_of_another_feature():
    violations = [pair for pair in list_cross_package_imports() if pair[1][1].endswith(ENTRY_SUFFIXES)]

    assert violations == []


def test_product_code_imports_nothing_from_dev_or_tests():
    assert [module for module, imported in list_imports() if imported[0] in ("dev", "tests")] == []
