"""Writes BlazePose as graphs without weights: their tensors point into the .tflite files of npm's @mediapipe/pose."""

import numpy as np
import tflite
from onnx import TensorProto, helper

from common.graphs import Graph
from common.paths import MODELS

PACKAGE = MODELS.parents[1] / "node_modules" / "@mediapipe" / "pose"
OUTPUTS = ["landmarks", "presence", "silhouette", "heatmaps", "skeleton"]
DATA_TYPES = {tflite.TensorType.FLOAT16: TensorProto.FLOAT16, tflite.TensorType.FLOAT32: TensorProto.FLOAT}
# TFLite keeps channels last and ONNX keeps them first.
CHANNELS_FIRST = [0, 3, 1, 2]


class Converter(Graph):
    def __init__(self, file: str) -> None:
        super().__init__()
        self.file = file
        self.contents = np.fromfile(PACKAGE / file, np.uint8)
        self.model = tflite.Model.GetRootAsModel(self.contents, 0)
        self.source = self.model.Subgraphs(0)
        self.names: dict[int, str] = {}

    def shape(self, index: int) -> list[int]:
        return self.source.Tensors(index).ShapeAsNumpy().tolist()

    def stored_bytes(self, index: int) -> np.ndarray:
        return self.model.Buffers(self.source.Tensors(index).Buffer()).DataAsNumpy()

    def name(self, index: int) -> str:
        """The tensor's name in the new graph. One that no operator has made is a weight."""
        if index not in self.names:
            data, data_type = self.stored_bytes(index), DATA_TYPES[self.source.Tensors(index).Type()]
            offset = data.ctypes.data - self.contents.ctypes.data
            self.names[index] = self.external(f"w{index}", data_type, self.shape(index), self.file, offset, data.size)
        return self.names[index]

    def convolution(self, operator: tflite.Operator, is_depthwise: bool) -> str:
        options = tflite.DepthwiseConv2DOptions() if is_depthwise else tflite.Conv2DOptions()
        options.Init(operator.BuiltinOptions().Bytes, operator.BuiltinOptions().Pos)
        x, kernel, bias = map(self.name, operator.InputsAsNumpy())
        _, size, _, channels = self.shape(operator.Inputs(1))
        stride = options.StrideH()
        padding = max(0, (self.shape(operator.Outputs(0))[1] - 1) * stride + size - self.shape(operator.Inputs(0))[1])
        pads = [padding // 2] * 2 + [padding - padding // 2] * 2
        kernel = self.op("Transpose", kernel, perm=[3, 0, 1, 2] if is_depthwise else CHANNELS_FIRST)
        y = self.op("Conv", x, kernel, bias, strides=[stride] * 2, pads=pads, group=channels if is_depthwise else 1)
        return self.activation(y, options.FusedActivationFunction())

    def activation(self, x: str, kind: int) -> str:
        if kind == tflite.ActivationFunctionType.RELU6:
            return self.op("Clip", x, self.constant(0, np.float32), self.constant(6, np.float32))
        assert kind == tflite.ActivationFunctionType.NONE
        return x

    def operator(self, operator: tflite.Operator) -> str:
        kind = tflite.opcode2name(self.model.OperatorCodes(operator.OpcodeIndex()).BuiltinCode())
        x, shape = self.name(operator.Inputs(0)), self.shape(operator.Outputs(0))
        match kind:
            case "CONV_2D" | "DEPTHWISE_CONV_2D":
                return self.convolution(operator, kind == "DEPTHWISE_CONV_2D")
            case "DEQUANTIZE":
                return self.op("Cast", x, to=TensorProto.FLOAT)
            case "ADD":
                options = tflite.AddOptions()
                options.Init(operator.BuiltinOptions().Bytes, operator.BuiltinOptions().Pos)
                total = self.op("Add", x, self.name(operator.Inputs(1)))
                return self.activation(total, options.FusedActivationFunction())
            case "PAD":
                pads = self.stored_bytes(operator.Inputs(1)).view(np.int32).reshape(4, 2)
                return self.op("Pad", x, self.constant(pads[CHANNELS_FIRST].T.ravel(), np.int64))
            case "MAX_POOL_2D":
                return self.op("MaxPool", x, kernel_shape=[2, 2], strides=[2, 2])
            case "RESIZE_BILINEAR":
                return self.op("Resize", x, "", self.constant([1, 1, 2, 2], np.float32), mode="linear")
            case "RESHAPE":
                return self.op("Reshape", x, self.constant(shape, np.int64))
            case "LOGISTIC":
                return self.op("Sigmoid", x)
        raise ValueError(f"BlazePose has an operator that this script does not convert: {kind}")

    def convert(self) -> bytes:
        scaled = self.op("Div", self.op("Cast", "pixels", to=TensorProto.FLOAT), self.constant(255, np.float32))
        self.names[self.source.Inputs(0)] = self.op("Transpose", scaled, perm=CHANNELS_FIRST)
        for operator in map(self.source.Operators, range(self.source.OperatorsLength())):
            self.names[operator.Outputs(0)] = self.operator(operator)
        for output, index in zip(OUTPUTS, self.source.OutputsAsNumpy(), strict=True):
            self.op("Identity", self.names[index], output=output)
        inputs = [helper.make_tensor_value_info("pixels", TensorProto.UINT8, self.shape(self.source.Inputs(0)))]
        outputs = [helper.make_tensor_value_info(output, TensorProto.FLOAT, None) for output in OUTPUTS]
        return self.serialise("pose", inputs, outputs)


def main() -> None:
    for size in ("full", "heavy"):
        (MODELS / f"pose-{size}.onnx").write_bytes(Converter(f"pose_landmark_{size}.tflite").convert())


if __name__ == "__main__":
    main()
