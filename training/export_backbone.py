"""Writes vision/models/backbone.onnx: DINOv2-small as a graph without weights.

Its tensors point into the publisher's model.safetensors. The rounding to 8 bits is part of the graph, so
onnxruntime folds it once at load time and no derived weights have to be shipped.
"""

import json
import struct

import cv2
import numpy as np
import torch
from onnx import TensorProto, helper
from safetensors.numpy import load_file
from transformers import Dinov2Model

from common.backbone import (
    DEVIATION,
    FEATURES,
    HEADS,
    LAYERS,
    MEAN,
    PATCH,
    POSITION_GRID,
    REPOSITORY,
    REVISION,
    TAPPED_LAYERS,
    WEIGHTS_FILE,
    WIDTH,
    weights_path,
)
from common.graphs import Graph
from common.images import read_rgb
from common.paths import MODELS
from common.splits import garment_photos, street_photos

# Seven bits: on processors without VNNI, sums of full-range 8-bit products saturate.
WEIGHT_PEAK = 64.0


class BackboneGraph(Graph):
    def __init__(self) -> None:
        super().__init__()
        with weights_path().open("rb") as weights:
            (header_size,) = struct.unpack("<Q", weights.read(8))
            self.index = json.loads(weights.read(header_size))
        self.data_start = 8 + header_size
        self.values = load_file(weights_path())

    def weight(self, name: str) -> str:
        start, end = self.index[name]["data_offsets"]
        shape = self.index[name]["shape"]
        return self.external(name, TensorProto.FLOAT, shape, WEIGHTS_FILE, self.data_start + start, end - start)

    def scaled(self, name: str, gain: str) -> str:
        return self.op("Mul", self.weight(name), gain)

    def normalise(self, x: str, name: str, gain: str) -> str:
        parts = [self.scaled(f"{name}.{part}", gain) for part in ("weight", "bias")]
        return self.op("LayerNormalization", x, *parts, epsilon=1e-6)

    def linear(self, x: str, name: str, smoothing: np.ndarray, gain: str) -> str:
        """A linear layer in 8 bits, times `gain`. It takes an input that is already divided by `smoothing`."""
        step = self.constant(np.abs(self.values[f"{name}.weight"] * smoothing).max(axis=1) / WEIGHT_PEAK)
        weight = self.scaled(f"{name}.weight", self.constant(smoothing))
        zero = self.constant(np.zeros(self.index[f"{name}.bias"]["shape"]), np.int8)
        rounded = self.op("Transpose", self.op("QuantizeLinear", weight, step, zero, axis=0))
        scale, bias = self.op("Mul", step, gain), self.scaled(f"{name}.bias", gain)
        return self.op("com.microsoft.DynamicQuantizeMatMul", x, rounded, scale, "", bias)


def measure_input_peaks() -> list[list[np.ndarray]]:
    """For each layer, the largest value each input channel of its linear parts takes on a few photos."""
    model = Dinov2Model.from_pretrained(REPOSITORY, revision=REVISION).eval()
    peaks: dict[torch.nn.Module, np.ndarray] = {}

    def record(module: torch.nn.Module, inputs: tuple[torch.Tensor]) -> None:
        peaks[module] = np.maximum(peaks.get(module, 0), inputs[0].abs().amax((0, 1)).numpy())

    for module in model.modules():
        if isinstance(module, torch.nn.Linear):
            module.register_forward_pre_hook(record)
    for path in [photo.path for photo in garment_photos("train")[:10]] + street_photos("train")[:6]:
        pixels = (cv2.resize(read_rgb(path), (280, 336), interpolation=cv2.INTER_AREA) - MEAN) / DEVIATION
        with torch.no_grad():
            model(torch.from_numpy(pixels).permute(2, 0, 1)[None])
    in_call_order = list(peaks.values())
    per_layer = len(in_call_order) // LAYERS
    return [in_call_order[start : start + per_layer] for start in range(0, len(in_call_order), per_layer)]


def stretch_positions(graph: BackboneGraph, table: str, patches: str) -> str:
    """The patches' positions, resized to their grid by a matrix for each axis. Resize takes fifty times as long."""
    op = graph.op
    identity, side = graph.constant(np.eye(POSITION_GRID)), graph.integers(POSITION_GRID)
    sizes = [op("Concat", op("Shape", patches, start=axis, end=axis + 1), side, axis=0) for axis in (2, 3)]
    to_rows, to_columns = (op("Resize", identity, "", "", size, mode="cubic") for size in sizes)
    square = op("Slice", table, graph.integers(1), graph.integers(1 + POSITION_GRID**2), graph.integers(1))
    rows = op("MatMul", to_rows, op("Reshape", square, graph.integers(POSITION_GRID, -1)))
    grid = op("MatMul", to_columns, op("Reshape", rows, graph.integers(-1, POSITION_GRID, WIDTH)))
    return op("Reshape", grid, graph.integers(1, -1, WIDTH))


def embed(graph: BackboneGraph) -> tuple[str, str]:
    """The class token followed by the patch tokens, and the size of the patch grid."""
    op = graph.op
    pixels = op("Transpose", op("Cast", "pixels", to=TensorProto.FLOAT), perm=[0, 3, 1, 2])
    centred = op("Sub", pixels, graph.constant(MEAN[:, None, None]))
    name = "embeddings.patch_embeddings.projection"
    weight = graph.scaled(f"{name}.weight", graph.constant(1 / DEVIATION[:, None, None]))
    patches = op("Conv", centred, weight, graph.weight(f"{name}.bias"), strides=[PATCH, PATCH])

    table = graph.weight("embeddings.position_embeddings")
    tokens = op("Transpose", op("Reshape", patches, graph.integers(1, WIDTH, -1)), perm=[0, 2, 1])
    tokens = op("Add", tokens, stretch_positions(graph, table, patches))
    class_position = op("Slice", table, graph.integers(0), graph.integers(1), graph.integers(1))
    class_token = op("Add", graph.weight("embeddings.cls_token"), class_position)
    return op("Concat", class_token, tokens, axis=1), op("Shape", patches, start=2)


def transformer_layer(graph: BackboneGraph, x: str, name: str, peaks: list[np.ndarray]) -> str:
    """Loud input channels hand part of their range to the weights. Where it can, the step before divides them."""
    op, one = graph.op, graph.constant(1)
    attention, _, _, projection, hidden, output = (np.sqrt(np.maximum(peak, 0.05)) for peak in peaks)
    attention_gain, output_gain = (graph.weight(f"{name}.layer_scale{half}.lambda1") for half in (1, 2))

    normalised = graph.normalise(x, f"{name}.norm1", graph.constant(1 / attention))
    query, key, value = (
        graph.linear(normalised, f"{name}.attention.attention.{part}", attention, gain)
        for part, gain in {"query": one, "key": one, "value": graph.constant(1 / projection)}.items()
    )
    attended = op("com.microsoft.MultiHeadAttention", query, key, value, num_heads=HEADS)
    x = op("Add", x, graph.linear(attended, f"{name}.attention.output.dense", projection, attention_gain))

    normalised = graph.normalise(x, f"{name}.norm2", graph.constant(1 / hidden))
    widened = op("com.microsoft.Gelu", graph.linear(normalised, f"{name}.mlp.fc1", hidden, one))
    smoothed = op("Mul", widened, graph.constant(1 / output))
    return op("Add", x, graph.linear(smoothed, f"{name}.mlp.fc2", output, output_gain))


def main() -> None:
    graph = BackboneGraph()
    op = graph.op
    x, grid = embed(graph)
    taps = []
    for layer, peaks in enumerate(measure_input_peaks()):
        x = transformer_layer(graph, x, f"encoder.layer.{layer}", peaks)
        if layer + 1 in TAPPED_LAYERS:
            taps.append(graph.normalise(x, "layernorm", graph.constant(1)))

    tokens = op("Concat", *taps, axis=2)
    op("Gather", tokens, graph.constant(0, np.int64), axis=1, output="summary")
    patches = op("Slice", tokens, graph.integers(1), graph.integers(2**31), graph.integers(1))
    shape = op("Concat", graph.integers(1, FEATURES), grid, axis=0)
    op("Reshape", op("Transpose", patches, perm=[0, 2, 1]), shape, output="patches")

    describe = helper.make_tensor_value_info
    inputs = [describe("pixels", TensorProto.UINT8, [1, "height", "width", 3])]
    outputs = [
        describe("patches", TensorProto.FLOAT, [1, FEATURES, "rows", "columns"]),
        describe("summary", TensorProto.FLOAT, [1, FEATURES]),
    ]
    (MODELS / "backbone.onnx").write_bytes(graph.serialise("backbone", inputs, outputs))


if __name__ == "__main__":
    main()
