"""Reads each home photo and worn piece with a head that has not seen it, so that the odds are as unsure as in use."""

from functools import cache

import torch
from torch import Tensor

from common.paths import WORK
from common.splits import garment_photos
from facts.example import Example
from facts.examples import all_examples
from facts.palette import TINTS
from facts.train import fit, load

Reading = dict[str, Tensor]

FOLDS = 3
AS_IN_USE = {("home", "plain"), ("street", "worn")}

_examples = cache(lambda: load(list(all_examples())))


@cache
def _contributors() -> dict[str, int]:
    return {f"home/{photo.path.stem}": photo.contributor for photo in garment_photos("train") + garment_photos("tune")}


def fold_of(example: Example) -> int | None:
    if example.source == "street":
        return int(example.photo.removeprefix("street/")) % FOLDS
    return _contributors()[example.photo] % FOLDS if example.source == "home" else None


def read_fold(fold: int) -> dict[str, Reading]:
    path = WORK / "facts" / f"readings-{fold}.pt"
    if not path.exists():
        examples = _examples()
        head = fit(examples, examples.rows(lambda each: fold_of(each) != fold))
        rows = examples.rows(lambda each: fold_of(each) == fold and (each.source, each.version) in AS_IN_USE)
        sight = examples.sight.take(rows)
        odds = {name: logits.detach().softmax(1) for name, logits in head(sight).items()}
        torch.save(([examples.each[row].sticker for row in rows], odds | {"tints": sight.palettes[:, TINTS]}), path)
    stickers, columns = torch.load(path)
    return {sticker: {name: column[row] for name, column in columns.items()} for row, sticker in enumerate(stickers)}


def unseen_readings() -> dict[str, Reading]:
    return {sticker: reading for fold in range(FOLDS) for sticker, reading in read_fold(fold).items()}
