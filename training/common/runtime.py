"""The only module that imports onnxruntime."""

import os
from functools import cache
from pathlib import Path

# Unless this is set before it starts, onnxruntime reports each machine and its use to Microsoft.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

from onnxruntime import InferenceSession, SessionOptions
from onnxruntime.quantization import quantize_dynamic

from common.paths import MODELS


@cache
def session_of(graph: Path, weights_folder: Path = MODELS) -> InferenceSession:
    """On one thread, since each worker process opens its own. A graph without weights finds them in the folder."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    options.add_session_config_entry("session.model_external_initializers_file_folder_path", str(weights_folder))
    return InferenceSession(graph.read_bytes(), options)


def round_to_8_bits(exact: Path, rounded: Path) -> None:
    quantize_dynamic(exact, rounded, op_types_to_quantize=["MatMul"], per_channel=True)
