"""Writes a trained head to vision/models."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from common.paths import MODELS
from person.labels import HEAD_FOLDERS
from person.network import PersonHead
from person.train import CHECKPOINT
from person.views import CELL, STATISTICS


class ServedHead(nn.Module):
    """The head as the server calls it, on the backbone's raw output."""

    def __init__(self, checkpoint: Path) -> None:
        super().__init__()
        self.head = PersonHead()
        self.head.load_state_dict(torch.load(checkpoint)["head"])
        self.mean, self.deviation = torch.from_numpy(np.load(STATISTICS))

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        return self.head((patches.permute(0, 2, 3, 1) - self.mean) / self.deviation, detail)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("head", choices=HEAD_FOLDERS)
    name = parser.parse_args().head
    head = ServedHead(HEAD_FOLDERS[name] / CHECKPOINT).eval()
    rows, columns = 12, 10
    torch.onnx.export(
        head,
        (
            torch.zeros(1, len(head.mean), rows, columns),
            torch.zeros(1, rows * CELL, columns * CELL, 3, dtype=torch.uint8),
        ),
        MODELS / f"{name}.onnx",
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
