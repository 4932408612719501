"""Probes that read one answer each from a small view of a whole body photo."""

import csv
from pathlib import Path

import cv2

from common.backbone import run_backbone
from common.images import read_rgb
from common.probe import write_probe
from common.splits import street_photos

# As in vision/src/tryon/body/glance.ts.
SIZE = (196, 294)


def write_glance(name: str, table: Path) -> None:
    """The table gives 0 or 1 for some street photos, in a column that is named as the file and the output are."""
    with table.open() as rows:
        labels = {int(row["photo"]): row[table.stem] == "1" for row in csv.DictReader(rows)}
    examples = [
        (run_backbone(cv2.resize(read_rgb(path), SIZE, interpolation=cv2.INTER_AREA))[1], labels[number], number)
        for path in street_photos("train")
        if (number := int(path.stem)) in labels
    ]
    write_probe(name, table.stem, examples)
