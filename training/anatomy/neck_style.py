"""Step 4: writes vision/models/neckStyle.onnx, which tells from a close-up how a piece ends at the neck."""

import numpy as np
import torch
from torch import Tensor, nn

from anatomy.labels import NECK_STYLES, Label, read_labels
from anatomy.piece import ALPHA, load_piece
from anatomy.views import SIDE, draw
from common.backbone import FEATURES, PATCH, run_backbone
from common.graphs import export_head
from common.paths import MODELS
from common.probe import fit_probe
from common.splits import garment_photos


class Bands(nn.Module):
    """The later layers' features down the middle of a close-up: above the neck, at it and below it."""

    def forward(self, patches: Tensor) -> Tensor:
        return nn.functional.avg_pool2d(patches[:, FEATURES // 2 :, :12, 4:12], (4, 8)).flatten(1)


def _summary(label: Label) -> np.ndarray:
    layers, _ = draw(load_piece(label), True, np.random.default_rng(0), False)
    on_white = 255 - (255 - layers[..., :ALPHA]) * (layers[..., ALPHA, None] / 255)
    patches, _ = run_backbone(on_white.round().astype(np.uint8))
    return Bands()(torch.tensor(patches)[None])[0].numpy()


if __name__ == "__main__":
    contributors = {photo.path: photo.contributor for photo in garment_photos("train")}
    examples = [
        (_summary(label), NECK_STYLES.index(label.neck_style), contributors[label.photo_path])
        for label in read_labels("train")
        if label.neck_style
    ]
    head = nn.Sequential(Bands(), fit_probe(examples), nn.Softmax(1))
    inputs = {"patches": torch.zeros(1, FEATURES, SIDE // PATCH, SIDE // PATCH)}
    export_head(head, MODELS / "neckStyle.onnx", inputs, ["odds"])
