"""Writes the trained head to vision/models."""

from closeups.train import CHECKPOINT
from common.paths import MODELS
from person.export import export

if __name__ == "__main__":
    export(CHECKPOINT, MODELS / "closeUp.onnx")
