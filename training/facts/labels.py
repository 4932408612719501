"""What each sticker shows, from labels.csv."""

import csv
from functools import cache
from pathlib import Path

from facts.vocabulary import CATEGORY_OF_KIND

# For each attribute the values that are right, the best first. An attribute that is left out is not known.
Labels = dict[str, list[str]]

NOT_WEARABLE: Labels = {"wearable": ["no"]}


@cache
def read_labels() -> dict[str, Labels]:
    with (Path(__file__).parent / "labels.csv").open() as table:
        return {
            row.pop("sticker"): NOT_WEARABLE
            if row["kind"] == "none"
            else {attribute: values.split() for attribute, values in row.items() if values} | {"wearable": ["yes"]}
            for row in csv.DictReader(table)
        }


def best(labels: Labels, attribute: str) -> str:
    """Empty if the attribute is not known."""
    return next(iter(labels.get(attribute, [])), "")


def category_of(labels: Labels) -> str | None:
    return CATEGORY_OF_KIND.get(best(labels, "kind"))
