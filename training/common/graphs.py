"""Making ONNX graphs: from a trained head, or node by node around weights that stay in their publisher's file."""

from pathlib import Path

import numpy as np
import numpy.typing as npt
import torch
from onnx import NodeProto, TensorProto, ValueInfoProto, helper, numpy_helper
from torch import Tensor, nn

OPSET = 17
# The axes that vary with the picture: of patches, of the pixels that a head is given and of the masks that it draws.
GRID_AXES, DETAIL_AXES, MASK_AXES = {2: "rows", 3: "columns"}, {1: "height", 2: "width"}, {2: "height", 3: "width"}

Attribute = int | float | str | list[int]


def export_head(
    head: nn.Module, path: Path, inputs: dict[str, Tensor], outputs: list[str], **axes: dict[int, str]
) -> None:
    """`inputs` holds an example of each, in the order in which the head takes them."""
    torch.onnx.export(
        head.eval(),
        tuple(inputs.values()),
        path,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes=axes,
        opset_version=OPSET,
        dynamo=False,
    )


class Graph:
    def __init__(self) -> None:
        self.nodes: list[NodeProto] = []
        self.tensors: dict[str, TensorProto] = {}

    def op(self, kind: str, *inputs: str, output: str = "", **attributes: Attribute) -> str:
        domain, _, kind = kind.rpartition(".")
        output = output or f"n{len(self.nodes)}"
        node = helper.make_node(kind, inputs, [output], domain=domain)
        node.attribute.extend(helper.make_attribute(name, value) for name, value in attributes.items())
        self.nodes.append(node)
        return output

    def constant(self, value: npt.ArrayLike, dtype: npt.DTypeLike = np.float32) -> str:
        name = f"c{len(self.tensors)}"
        self.tensors[name] = numpy_helper.from_array(np.asarray(value, dtype), name)
        return name

    def integers(self, *values: int) -> str:
        return self.constant(values, np.int64)

    def external(self, name: str, data_type: int, shape: list[int], file: str, offset: int, length: int) -> str:
        """A tensor whose bytes lie in another file."""
        tensor = TensorProto(name=name, data_type=data_type, dims=shape, data_location=TensorProto.EXTERNAL)
        for key, value in {"location": file, "offset": offset, "length": length}.items():
            tensor.external_data.add(key=key, value=str(value))
        self.tensors[name] = tensor
        return name

    def serialise(self, name: str, inputs: list[ValueInfoProto], outputs: list[ValueInfoProto]) -> bytes:
        graph = helper.make_graph(self.nodes, name, inputs, outputs, list(self.tensors.values()))
        domains = sorted({node.domain for node in self.nodes})
        opsets = [helper.make_opsetid(domain, 1 if domain else OPSET) for domain in domains]
        return helper.make_model(graph, opset_imports=opsets, ir_version=8).SerializeToString()
