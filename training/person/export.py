"""Writes the trained head to vision/models."""

from pathlib import Path

import torch

from common.backbone import CELL, FEATURES
from common.graphs import DETAIL_AXES, GRID_AXES, MASK_AXES, export_head
from common.paths import MODELS
from person.labels import PARTS
from person.network import PersonHead
from person.train import CHECKPOINT

# Added to these logits, as set on the tuning photos: the head leans to calling a snug hat hair, and a scarf a collar.
FAVOURED = {"head": 2.5, "neckwear": 0.8}


def export(checkpoint: Path, graph: Path) -> None:
    head = PersonHead().eval()
    head.load_state_dict(torch.load(checkpoint))
    for part, favour in FAVOURED.items():
        head.state_dict()["decoder.quarter_logits.bias"][PARTS.index(part)] += favour
    rows, columns = 12, 10
    inputs = {
        "patches": torch.zeros(1, FEATURES, rows, columns),
        "detail": torch.zeros(1, rows * CELL, columns * CELL, 3, dtype=torch.uint8),
    }
    axes = {"patches": GRID_AXES, "detail": DETAIL_AXES, "parts": MASK_AXES, "armShare": MASK_AXES}
    export_head(head, graph, inputs, ["parts", "armShare"], **axes)


if __name__ == "__main__":
    export(CHECKPOINT, MODELS / "person.onnx")
