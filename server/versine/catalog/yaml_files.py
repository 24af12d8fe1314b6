"""YAML reading that refuses a repeated key instead of dropping the first value."""

from collections.abc import Hashable
from pathlib import Path
from typing import Any

import yaml
from yaml.constructor import ConstructorError


class UniqueKeyLoader(yaml.CSafeLoader):
    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        keys = set()
        for key_node, _ in node.value:
            key = str(key_node.value)
            if key in keys:
                raise ConstructorError(
                    None, None, f"found duplicate key {key}", key_node.start_mark
                )
            keys.add(key)
        return super().construct_mapping(node, deep)


def read_yaml_file(path: Path) -> Any:
    with path.open("rb") as file:
        return yaml.load(file, UniqueKeyLoader)
