"""The teacher: SAM 2.1 at half its usual size, with its encoder in 8 bits and its embeddings cached."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
import onnxruntime
import torch
from onnxruntime.quantization import quantize_dynamic
from transformers import Sam2Config, Sam2Model

from common.images import read_rgb
from cutout.photos import FOLDER

REPOSITORY = "facebook/sam2.1-hiera-tiny"
SIDE = 512
MEAN, DEVIATION = np.array([0.485, 0.456, 0.406]), np.array([0.229, 0.224, 0.225])


@cache
def _model() -> Sam2Model:
    config = Sam2Config.from_pretrained(REPOSITORY).to_dict()
    config["prompt_encoder_config"]["image_size"] = SIDE
    config["vision_config"]["backbone_feature_sizes"] = [[SIDE // stride] * 2 for stride in (4, 8, 16)]
    return Sam2Model.from_pretrained(REPOSITORY, config=Sam2Config.from_dict(config)).eval()


class _Encoder(torch.nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.model = _model()

    def forward(self, pixels: torch.Tensor) -> tuple[torch.Tensor, ...]:
        return tuple(self.model.get_image_embeddings(pixels))


@cache
def _encoder() -> onnxruntime.InferenceSession:
    exact, quick = FOLDER / "sam.onnx", FOLDER / "sam-8bit.onnx"
    if not quick.exists():
        torch.onnx.export(_Encoder(), (torch.zeros(1, 3, SIDE, SIDE),), exact, input_names=["pixels"], dynamo=False)
        quantize_dynamic(exact, quick, op_types_to_quantize=["MatMul"], per_channel=True)
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(quick, options)


def embed(photo: Path) -> list[torch.Tensor]:
    path = FOLDER / "sam" / f"{photo.stem}.npz"
    if not path.exists():
        pixels = (cv2.resize(read_rgb(photo), (SIDE, SIDE), interpolation=cv2.INTER_CUBIC) / 255 - MEAN) / DEVIATION
        levels = _encoder().run(None, {"pixels": pixels.transpose(2, 0, 1)[None].astype(np.float32)})
        path.parent.mkdir(parents=True, exist_ok=True)
        np.savez(path, *(level.astype(np.float16) for level in levels))
    return [torch.from_numpy(level).float() for level in np.load(path).values()]


@torch.inference_mode()
def segment(
    embedding: list[torch.Tensor], box: np.ndarray, inside: np.ndarray, outside: np.ndarray
) -> tuple[np.ndarray, np.ndarray]:
    """Three candidate masks as logits, with SAM's own scores. Prompts are shares of the photo's width and height."""
    answer = _model()(
        image_embeddings=embedding,
        input_boxes=torch.tensor(box * SIDE).float()[None, None],
        input_points=torch.tensor(np.concatenate([inside, outside]) * SIDE).float()[None, None],
        input_labels=torch.tensor([1] * len(inside) + [0] * len(outside))[None, None],
        multimask_output=True,
    )
    return answer.pred_masks[0, 0].numpy(), answer.iou_scores[0, 0].numpy()
