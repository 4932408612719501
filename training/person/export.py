"""Writes the trained head to vision/models."""

import torch

from common.backbone import CELL, FEATURES
from common.paths import MODELS
from person.labels import PARTS
from person.network import PersonHead
from person.train import CHECKPOINT

# Added to these logits, as set on the tuning photos: the head leans to calling a snug hat hair, and a scarf a collar.
FAVOURED = {"head": 2.5, "neckwear": 0.8}


def main() -> None:
    head = PersonHead().eval()
    head.load_state_dict(torch.load(CHECKPOINT))
    for part, favour in FAVOURED.items():
        head.state_dict()["decoder.quarter_logits.bias"][PARTS.index(part)] += favour
    rows, columns = 12, 10
    torch.onnx.export(
        head,
        (torch.zeros(1, FEATURES, rows, columns), torch.zeros(1, rows * CELL, columns * CELL, 3, dtype=torch.uint8)),
        MODELS / "person.onnx",
        input_names=["patches", "detail"],
        output_names=["parts", "armShare"],
        dynamic_axes={
            "patches": {2: "rows", 3: "columns"},
            "detail": {1: "height", 2: "width"},
            "parts": {2: "height", 3: "width"},
            "armShare": {2: "height", 3: "width"},
        },
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
