"""Step 3: trains the head on the cached examples, going on from its last checkpoint."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch
from pytorch_optimizer import SOAP
from torch import Tensor
from torch.nn import functional

from cutout.features import CHANNELS, feature_scale
from cutout.network import CHECKPOINT, GUESS, CutoutHead, trained_head
from cutout.photos import CELL
from cutout.scene import EXAMPLES, FULL, UNKNOWN, load_example

BATCH = 12
# The decoder costs most, so it draws only this many blocks of BLOCK x BLOCK patches, where the guess is worst.
BLOCKS, BLOCK = 3, 5
# A missed piece of hanger shows, while cloth painted over cloth does not.
COVER_WEIGHT = 2.0
# An example is drawn as often as its last loss was high, within these bounds. One not yet seen counts as hard.
EASY, HARD = 0.04, 0.16


def pixel_losses(logits: Tensor, answers: Tensor) -> Tensor:
    is_known = answers != UNKNOWN
    wanted = is_known * answers / FULL
    weights = is_known * (1 + COVER_WEIGHT * wanted[:, 1:])
    return functional.binary_cross_entropy_with_logits(logits, wanted, weights, reduction="none")


def _layers(pixels: np.ndarray) -> Tensor:
    return torch.from_numpy(pixels.transpose(2, 0, 1).astype(np.float32, order="C"))


def read_example(head: CutoutHead, path: Path) -> tuple[Tensor, list[tuple[Tensor, Tensor, Tensor]]]:
    """The trunk's loss, and the notes, pixels and answers of the blocks to draw."""
    features, is_worn, pixels = load_example(path)
    hues, light = np.random.permutation(3), random.uniform(0.75, 1.1) / 255
    dropout = (np.random.random(CHANNELS) > 0.1) / np.float32(0.9)
    stride = CELL // GUESS
    first, second = (_layers(pixels[at::stride, at::stride])[None] for at in (1, 2))
    small = (first + second) / 2
    notes, guess, worn = head.read(
        torch.from_numpy(features * (feature_scale() * dropout))[None], small[:, hues] * light
    )
    answers = torch.where(torch.maximum(first, second)[:, 3:] == UNKNOWN, UNKNOWN, small[:, 3:])
    losses = pixel_losses(guess, answers)
    on_garment = functional.avg_pool2d((answers[:, :1] == FULL).float(), GUESS)
    worn_loss = functional.binary_cross_entropy_with_logits(worn, torch.full_like(worn, is_worn), on_garment)

    rows, columns = features.shape[:2]
    need = functional.avg_pool2d(losses.detach().sum(1), GUESS).clamp(0.002, 0.5)
    blocks = []
    for index in torch.multinomial(need.flatten(), BLOCKS).tolist():
        top = min(max(index // columns - BLOCK // 2, 0), rows - BLOCK)
        left = min(max(index % columns - BLOCK // 2, 0), columns - BLOCK)
        layers = _layers(pixels[top * CELL : (top + BLOCK) * CELL, left * CELL : (left + BLOCK) * CELL])
        blocks.append((notes[0, :, top : top + BLOCK, left : left + BLOCK], layers[hues] * light, layers[3:]))
    return 4 * losses.mean() + 0.1 * worn_loss, blocks


def train(worker: int, head: CutoutHead, steps: int, first_rate: float, last_rate: float) -> None:
    torch.set_flush_denormal(True)
    np.random.seed()
    optimiser = SOAP(head.parameters(), betas=(0.9, 0.99), weight_decay=0.05, precondition_frequency=25)
    hardness: dict[Path, float] = {}
    history = []
    for step in range(steps):
        if step % 100 == 0:
            paths = list(EXAMPLES.glob("*.patches.npy"))
            weights = [hardness.get(path, HARD) for path in paths]
        rate = first_rate + (last_rate - first_rate) * step / steps
        optimiser.param_groups[0]["lr"] = min(1, (step + 1) / 30) * rate
        batch = random.choices(paths, weights, k=BATCH)
        losses, blocks = zip(*(read_example(head, path) for path in batch), strict=True)
        hardness.update({path: min(max(loss.item(), EASY), HARD) for path, loss in zip(batch, losses, strict=True)})
        notes, pixels, answers = map(torch.stack, zip(*(block for some in blocks for block in some), strict=True))
        trunk_loss = torch.stack(losses).mean()
        decoder_loss = 2 * pixel_losses(head.draw(notes, pixels), answers).mean()
        optimiser.zero_grad()
        (trunk_loss + decoder_loss).backward()
        torch.nn.utils.clip_grad_norm_(head.parameters(), 1)
        optimiser.step()
        history.append([trunk_loss.item(), decoder_loss.item()])
        if worker == 0 and (step + 1) % 100 == 0:
            torch.save(head.state_dict(), CHECKPOINT)
            print(step + 1, len(paths), np.mean(history[-100:], 0).round(4), flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=10_000)
    parser.add_argument("--rates", type=float, nargs=2, default=[2e-3, 0], help="at the first step and the last")
    parser.add_argument("--workers", type=int, default=1, help="processes that each take that many steps")
    arguments = parser.parse_args()
    shared = trained_head() if CHECKPOINT.exists() else CutoutHead()
    # The workers update one set of weights without waiting for each other, which suits a CPU better than threads.
    job = (shared.share_memory(), arguments.steps, *arguments.rates)
    torch.multiprocessing.start_processes(train, job, arguments.workers, start_method="fork")
    torch.save(shared.state_dict(), CHECKPOINT)
