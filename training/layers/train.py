"""Step 2: trains the head and writes vision/models/layers.onnx."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from common.street import LABEL
from facts.labels import best, read_labels
from facts.vocabulary import CATEGORY_OF_KIND
from layers.examples import TAKES, dressed_photos, example_of, patch_reader
from layers.export import export
from layers.network import LAYERS, LayersHead
from person.labels import BITS_OF_LABEL, any_of

VOTERS = 3
STEPS, BATCH = 1400, 12
# So many patches of a view are drawn at each step, and no view has more garments than this.
DRAWN, MOST_GARMENTS = 80, 8
OVER_TIGHTS = ("skirt", "shorts", "dress")


class Lesson(NamedTuple):
    patches: Tensor
    # Each garment's share of each patch, and the layers that are right for each garment.
    shares: Tensor
    layers: Tensor


def right_layers(photo: Path, labels: list[int]) -> list[list[str]]:
    """labels.csv corrects the makers, who often call a skirt a dress, and tights leggings."""
    garments = {name: read_labels().get(f"street/{photo.stem}-{name}", {}) for name in LABEL if LABEL[name] in labels}
    bares_legs = any(best(facts, "kind") in OVER_TIGHTS for facts in garments.values())

    def layers_of(name: str) -> list[str]:
        if name in ("tights", "stockings"):
            return ["tights"]
        if name == "leggings":
            return ["tights"] if bares_legs else ["tights", "bottom"]
        categories = [CATEGORY_OF_KIND[kind] for kind in garments[name].get("kind", [])]
        as_named = [layer for layer in LAYERS if BITS_OF_LABEL[LABEL[name]] & any_of([layer])]
        return [category for category in categories if category in LAYERS] or as_named

    return [layers_of(name) for name in garments]


def lesson_of(photo: Path, take: int) -> Lesson:
    patches, labels, shares = example_of(photo, take)
    layers = torch.tensor([[layer in right for layer in LAYERS] for right in right_layers(photo, labels)]).float()
    spare = MOST_GARMENTS - len(labels)
    return Lesson(patches, functional.pad(shares, (0, spare)), functional.pad(layers, (0, 0, 0, spare)))


def _drawn(lesson: Lesson) -> Lesson:
    rows = lesson.shares.sum(1).multinomial(DRAWN, replacement=len(lesson.shares) < DRAWN)
    return Lesson(lesson.patches[rows].float(), lesson.shares[rows], lesson.layers)


def _loss(head: LayersHead, batch: Lesson) -> Tensor:
    logits, kinships = head(batch.patches, batch.shares.sum(2))
    # The patches of a small garment count more, since a garment that is overlooked is the worst mistake.
    weights = batch.shares @ (batch.shares.sum(1)[..., None] + 1).rsqrt()
    weights = weights / weights.mean()
    owners = functional.normalize(batch.shares**2, 1, 2)
    is_kin, pair_weights = owners @ owners.mT, weights * weights.mT
    kin = [functional.binary_cross_entropy_with_logits(each, is_kin, pair_weights) for each in kinships]
    named = (logits.softmax(2) @ batch.layers.mT + 1e-4).log()
    return torch.stack(kin).mean() - (weights * owners * named).sum(2).mean()


def fit(lessons: list[Lesson]) -> LayersHead:
    torch.set_flush_denormal(True)
    head = LayersHead()
    optimiser = torch.optim.AdamW(head.parameters(), weight_decay=0.2, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 5e-3, STEPS)
    for places in torch.randint(len(lessons), (STEPS, BATCH)):
        optimiser.zero_grad()
        _loss(head, default_collate([_drawn(lessons[place]) for place in places])).backward()
        optimiser.step()
        schedule.step()
    return head.eval()


def main() -> None:
    lessons = {photo: [lesson_of(photo, take) for take in range(TAKES)] for photo in dressed_photos("train")}
    voters = []
    # Each goes without a share of the photos, so that they err differently.
    for voter in range(VOTERS):
        torch.manual_seed(voter)
        voters.append(fit([each for photo in lessons if int(photo.stem) % VOTERS != voter for each in lessons[photo]]))
    export(patch_reader(), voters)


if __name__ == "__main__":
    main()
