"""Validation of `engineParams` against the JSON Schema that the app exports."""

import json
import math
from collections.abc import Iterable, Iterator
from typing import Any

from jsonschema import Draft202012Validator, ValidationError

from versine.settings import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "catalog" / "engine-params.schema.json"

FieldProblem = tuple[Iterable[str | int], str]


def create_validator() -> Draft202012Validator:
    return Draft202012Validator(json.loads(SCHEMA_PATH.read_bytes()))


def get_sample_set_id(engine_params: dict[str, Any]) -> str | None:
    sources = engine_params["sources"]
    return next((source["sampleSetId"] for source in sources if source["type"] == "sample"), None)


def find_engine_params_problems(
    validator: Draft202012Validator, engine_params: dict[str, Any]
) -> list[FieldProblem]:
    problems = list(find_nan_values(engine_params, ()))
    for error in validator.iter_errors(engine_params):
        problems.extend(explain_error(error))
    if problems:
        return problems
    # JSON Schema cannot express the app's two refinements.
    source_types = [source["type"] for source in engine_params["sources"]]
    if source_types.count("sample") > 1:
        return [(["sources"], "at most one source may have the type 'sample'")]
    if "drums" in source_types and len(source_types) > 1:
        return [(["sources"], "a source of the type 'drums' must be the only source")]
    return []


def find_nan_values(value: object, path: tuple[str | int, ...]) -> Iterator[FieldProblem]:
    """YAML's `.nan` passes every range check, and has no JSON form."""
    if isinstance(value, float) and math.isnan(value):
        yield path, "nan is not a number"
    elif isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from find_nan_values(child, (*path, key))


def explain_error(error: ValidationError) -> list[FieldProblem]:
    """Replace the error of a union with the errors of the member that the value's `type` names."""
    if error.validator not in ("oneOf", "anyOf") or not isinstance(error.instance, dict):
        return [(error.absolute_path, error.message)]
    members: Any = error.validator_value
    type_names = [member["properties"]["type"]["const"] for member in members]
    type_name = error.instance.get("type")
    if type_name not in type_names:
        return [([*error.absolute_path, "type"], f"{type_name!r} is not one of {type_names}")]
    return [
        problem
        for member_error in error.context
        if member_error.relative_schema_path[0] == type_names.index(type_name)
        for problem in explain_error(member_error)
    ]
