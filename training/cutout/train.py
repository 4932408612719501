"""Step 2: trains the head on examples that are made afresh, going on from its last checkpoint."""

import random

import torch
from torch import Tensor
from torch.nn import functional

from common.backbone import CELL, read_patches
from common.examples import Batch, stream_batches
from common.fit import fit, training_arguments
from common.jitter import jitter_colours
from common.layers import enlarge
from cutout.camera import FULL, UNKNOWN
from cutout.network import CHECKPOINT, GUESS, CutoutHead, trained_head
from cutout.recipes import make_example

# A missed piece of hanger shows, while cloth painted over cloth does not.
COVER_WEIGHT = 3
# A strap or a gap has few pixels, so each counts by how unlike its surroundings it is, up to this much more.
FINE_WEIGHT = 4


def _varied(batch: Batch) -> tuple[Tensor, Tensor]:
    """The pixels and answers, changed so that an example that is shown again is not the same."""
    pixels, answers = batch["pixels"], batch["answers"]
    if random.random() < 0.5:
        pixels, answers = pixels.flip(2), answers.flip(3)
    # Skin keeps its hue.
    is_recoloured = (torch.rand_like(batch["is_worn"], dtype=torch.float32) < 0.25) & ~batch["is_worn"]
    recoloured = (pixels.flip(3) if random.random() < 0.5 else pixels).roll(random.randint(1, 3), 3)
    return jitter_colours(torch.where(is_recoloured[..., None, None], recoloured, pixels), 0.7), answers


def losses_of(head: CutoutHead, batch: Batch) -> Tensor:
    """Of the garment, the cover, the trunk's guess and `worn`."""
    pixels, answers = _varied(batch)
    masks, guess, worn = head(read_patches(pixels), pixels)
    is_known = answers != UNKNOWN
    wanted = is_known * answers / FULL
    garment, cover = wanted.split(1, 1)
    on_garment = functional.avg_pool2d(garment, CELL)
    fineness = (garment - enlarge(on_garment, CELL)) ** 2
    weights = is_known * (1 + COVER_WEIGHT * cover + FINE_WEIGHT * fineness)
    coarse_wanted, coarse_weights = (functional.avg_pool2d(each, CELL // GUESS) for each in (wanted * weights, weights))

    entropy = functional.binary_cross_entropy_with_logits
    of_masks = entropy(masks, wanted, weights, reduction="none").mean((0, 2, 3))
    of_guess = entropy(guess, coarse_wanted / (coarse_weights + 1e-6), coarse_weights)
    of_worn = entropy(worn, batch["is_worn"][..., None, None].float().expand_as(worn), on_garment)
    return torch.cat([4 * of_masks, torch.stack([2 * of_guess, 0.1 * of_worn])])


def _new_head(batch: Batch) -> CutoutHead:
    head = CutoutHead()
    deviation, mean = torch.std_mean(read_patches(batch["pixels"]).float(), (0, 2, 3))
    head.mean.copy_(mean)
    head.scale.copy_(0.25 / deviation)
    return head


if __name__ == "__main__":
    parser = training_arguments(__doc__)
    parser.add_argument("--batch", type=int, default=24)
    parser.add_argument("--rate", type=float, default=9e-4)
    arguments = parser.parse_args()
    batches = stream_batches(make_example, arguments.batch, arguments.workers)
    network = trained_head() if CHECKPOINT.exists() else _new_head(next(batches))
    fit(network, lambda: losses_of(network, next(batches)), CHECKPOINT, arguments.minutes, arguments.rate)
