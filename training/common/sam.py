"""The teacher: SAM 2.1 at less than its usual 1,024 pixels, with its encoder in 8 bits."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
import numpy.typing as npt
import torch
from transformers import Sam2Config, Sam2Model

from common.paths import WORK
from common.runtime import round_to_8_bits, session_of

FOLDER = WORK / "teacher"
REPOSITORY = "facebook/sam2.1-hiera-tiny"
MEAN, DEVIATION = np.array([0.485, 0.456, 0.406]), np.array([0.229, 0.224, 0.225])


@cache
def _model(side: int) -> Sam2Model:
    config = Sam2Config.from_pretrained(REPOSITORY).to_dict()
    config["prompt_encoder_config"]["image_size"] = side
    config["vision_config"]["backbone_feature_sizes"] = [[side // stride] * 2 for stride in (4, 8, 16)]
    return Sam2Model.from_pretrained(REPOSITORY, config=Sam2Config.from_dict(config)).eval()


class _Encoder(torch.nn.Module):
    def __init__(self, side: int) -> None:
        super().__init__()
        self.model = _model(side)

    def forward(self, pixels: torch.Tensor) -> tuple[torch.Tensor, ...]:
        return tuple(self.model.get_image_embeddings(pixels))


def _encoder_path(side: int) -> Path:
    exact, quick = FOLDER / f"sam-{side}.onnx", FOLDER / f"sam-{side}-8bit.onnx"
    if not quick.exists():
        FOLDER.mkdir(parents=True, exist_ok=True)
        blank = torch.zeros(1, 3, side, side)
        torch.onnx.export(_Encoder(side), (blank,), exact, input_names=["pixels"], dynamo=False)
        round_to_8_bits(exact, quick)
    return quick


def _encode(rgb: np.ndarray, side: int) -> list[np.ndarray]:
    pixels = (cv2.resize(rgb, (side, side), interpolation=cv2.INTER_CUBIC) / 255 - MEAN) / DEVIATION
    return session_of(_encoder_path(side)).run(None, {"pixels": pixels.transpose(2, 0, 1)[None].astype(np.float32)})


class Teacher:
    """Looks at a picture once, and then answers any number of prompts in its pixels."""

    def __init__(self, rgb: np.ndarray, side: int) -> None:
        self.side, self.size = side, rgb.shape[1::-1]
        self.embedding = [torch.from_numpy(level) for level in _encode(rgb, side)]

    @torch.inference_mode()
    def _ask(self, **prompt: torch.Tensor) -> list[np.ndarray]:
        answer = _model(self.side)(image_embeddings=self.embedding, multimask_output=True, **prompt)
        return [cv2.resize(each, self.size, interpolation=cv2.INTER_CUBIC) for each in answer.pred_masks[0, 0].numpy()]

    def _scaled(self, points: npt.ArrayLike) -> torch.Tensor:
        return torch.tensor(np.reshape(points, (-1, 2)) / self.size * self.side).float()

    def in_box(self, box: npt.ArrayLike, inside: npt.ArrayLike | None = None) -> list[np.ndarray]:
        """Three candidates as logits. Points `inside` say which thing is meant, but fray its edge."""
        points = {} if inside is None else {"input_points": self._scaled(inside)[None, None]}
        return self._ask(input_boxes=self._scaled(box).view(1, 1, 4), **points)

    def at_point(self, point: npt.ArrayLike) -> list[np.ndarray]:
        return self._ask(input_points=self._scaled(point)[None, None])
