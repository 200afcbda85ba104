"""The production command line, on the development settings: `python -m dev.cli --help`."""

from dev.adapters import create_development_runtime
from tuppence.cli import cli

if __name__ == "__main__":
    cli(obj=create_development_runtime())
