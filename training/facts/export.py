"""Joins the pooling, the palette and the trained parts into the one graph that the server runs."""

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

from common.backbone import FEATURES
from common.graphs import export_head
from common.paths import MODELS, WORK
from facts.identity import Identity
from facts.network import FactsHead
from facts.palette import TINTS
from facts.pooling import GRID, SIDE, pool, swatch
from facts.sight import Sight
from facts.vocabulary import VALUES

# A tensor of more bytes than this is a matrix of weights.
LARGE = 100_000


class ServedHead(nn.Module):
    def __init__(self, head: FactsHead, identity: Identity) -> None:
        super().__init__()
        self.head, self.identity = head, identity

    def forward(self, summary: Tensor, patches: Tensor, pixels: Tensor, alpha: Tensor) -> list[Tensor]:
        sight = Sight.of(pool(summary, patches, alpha), swatch(pixels, alpha))
        logits = self.head(sight)
        return [logits[name].softmax(1) for name in VALUES] + [self.identity(sight.pooled), sight.palettes[:, TINTS]]


def _halve(model: onnx.ModelProto) -> onnx.ModelProto:
    """Stores the weights in 16 bits. They are widened once, when the graph is loaded."""
    for tensor in model.graph.initializer:
        if len(tensor.raw_data) > LARGE:
            name = tensor.name
            tensor.CopyFrom(numpy_helper.from_array(numpy_helper.to_array(tensor).astype(np.float16), f"{name}.half"))
            model.graph.node.insert(0, helper.make_node("Cast", [tensor.name], [name], to=TensorProto.FLOAT))
    return model


def export(head: FactsHead, identity: Identity) -> None:
    inputs = {
        "summary": torch.zeros(1, FEATURES),
        "patches": torch.zeros(1, FEATURES, GRID, GRID),
        "pixels": torch.zeros(1, SIDE, SIDE, 3, dtype=torch.uint8),
        "alpha": torch.ones(1, SIDE, SIDE),
    }
    exact = WORK / "facts" / "facts.onnx"
    export_head(ServedHead(head, identity), exact, inputs, [*VALUES, "identity", "tints"])
    onnx.save(_halve(onnx.load(exact)), MODELS / "facts.onnx")
