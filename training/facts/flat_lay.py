"""Step 5: trains vision/models/flatLay.onnx, which says for each patch of a flat lay what category lies there."""

from collections import defaultdict

import numpy as np
import torch
from PIL import Image, ImageFilter, ImageOps
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import PATCH, run_backbone
from common.graphs import GRID_AXES, export_head
from common.paths import MODELS
from cutout.photos import view_size
from facts.example import Example, Random
from facts.examples import all_examples, is_for_tuning
from facts.labels import category_of
from facts.squares import trim
from facts.vocabulary import CATEGORIES

# The same as in vision/src/similarity/flatLay.ts.
PATCH_COUNT = 400
SCENES, PATCHES_OF_A_PIECE, STEPS, HIDDEN = 260, 24, 1000, 96
OUTFITS = [("top", "bottom"), ("top", "bottom"), ("top", "outer", "bottom"), ("dress", "outer"), ("dress",)]
# Each category's length as a share of the scene's shorter side, and how often the small ones are there.
LENGTHS = {"head": 0.22, "top": 0.5, "outer": 0.6, "bottom": 0.6, "dress": 0.75, "shoes": 0.28, "accessory": 0.26}
EXTRAS = {"shoes": 0.7, "accessory": 0.8, "head": 0.35}


def _compose(stock: dict[str, list[Example]], random: Random) -> tuple[Image.Image, np.ndarray]:
    """An outfit laid out with its pieces apart or overlapping, and each pixel's category counted from 1."""

    def pick(group: str) -> Image.Image:
        return stock[group][random.integers(len(stock[group]))].make(random)

    size = view_size(random.choice([0.75, 1, 1.33]), PATCH_COUNT)
    scene = pick("scenery").convert("RGB").resize(size) if random.random() < 0.7 else Image.new("RGB", size, "white")
    labels = Image.new("L", size)
    outfit = [*random.permutation(OUTFITS[random.integers(len(OUTFITS))])]
    outfit += [category for category, share in EXTRAS.items() if random.random() < share]
    is_alone = random.random() < 0.15
    for category in outfit[: 1 if is_alone else None]:
        length = round(min(size) * (0.95 if is_alone else LENGTHS[category] * random.uniform(0.8, 1.2)))
        piece = ImageOps.contain(trim(pick(category)), (length, length))
        piece = piece.rotate(random.normal(0, 12), Image.Resampling.BICUBIC, expand=True)
        alpha = piece.getchannel("A")
        spots = (random.random((3, 2)) * np.subtract(size, piece.size)).astype(int).tolist()
        x, y = min(
            spots,
            key=lambda at: np.count_nonzero(np.array(labels.crop((*at, at[0] + piece.width, at[1] + piece.height)))),
        )
        scene.paste(0, (x + 1, y + 2), alpha.filter(ImageFilter.BoxBlur(2)).point(lambda level: level // 3))
        scene.paste(piece, (x, y), alpha)
        labels.paste(CATEGORIES.index(category) + 1, (x, y), alpha.point(lambda level: 255 * (level > 127)))
    return scene, np.array(labels)


def _labelled_patches() -> tuple[Tensor, Tensor]:
    stock = defaultdict(list)
    for example in all_examples():
        if example.version == "plain" and example.source != "street" and not is_for_tuning(example):
            stock[category_of(example.labels) or example.source].append(example)
    random = np.random.default_rng(0)
    features, categories = [], []
    for _ in range(SCENES):
        scene, labels = _compose(stock, random)
        patches = run_backbone(np.array(scene))[0]
        centres = labels[PATCH // 2 :: PATCH, PATCH // 2 :: PATCH].ravel()
        for label in np.unique(centres[centres > 0]):
            chosen = random.permutation(np.flatnonzero(centres == label))[:PATCHES_OF_A_PIECE]
            features.append(patches.reshape(len(patches), -1).T[chosen])
            categories.append(centres[chosen] - 1)
    return torch.from_numpy(np.concatenate(features)), torch.from_numpy(np.concatenate(categories)).long()


class FlatLayHead(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.BatchNorm1d(channels, affine=False),
            nn.Dropout(0.3),
            nn.Linear(channels, HIDDEN),
            nn.GELU(),
            nn.Linear(HIDDEN, len(CATEGORIES)),
        )

    def forward(self, patches: Tensor) -> Tensor:
        odds = self.layers(patches[0].flatten(1).T).softmax(1)
        return odds.T.reshape(1, len(CATEGORIES), patches.shape[2], patches.shape[3])


def main() -> None:
    torch.manual_seed(0)
    features, categories = _labelled_patches()
    head = FlatLayHead(features.shape[1])
    optimiser = torch.optim.AdamW(head.parameters(), weight_decay=1.0)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 2e-3, STEPS)
    for batch in torch.randint(len(features), (STEPS, 128)):
        optimiser.zero_grad()
        functional.cross_entropy(head.layers(features[batch]), categories[batch], label_smoothing=0.05).backward()
        optimiser.step()
        schedule.step()
    inputs = {"patches": torch.zeros(1, features.shape[1], 12, 10)}
    export_head(head, MODELS / "flatLay.onnx", inputs, ["categories"], patches=GRID_AXES, categories=GRID_AXES)


if __name__ == "__main__":
    main()
