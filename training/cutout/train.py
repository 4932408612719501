"""Step 3: trains the head on the cached examples, going on from its last checkpoint."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from cutout.features import CHANNELS, feature_scale
from cutout.network import GUESS, CutoutHead
from cutout.photos import CELL, FOLDER
from cutout.scene import EXAMPLES, FULL, UNKNOWN, load_example

CHECKPOINT = FOLDER / "head.pt"
BATCH = 8
# The decoder costs most, so it draws only this many blocks of BLOCK x BLOCK patches, where the guess is worst.
BLOCKS, BLOCK = 3, 5
# A missed piece of hanger shows, while cloth painted over cloth does not.
COVER_WEIGHT = 2.0


def pixel_losses(logits: Tensor, answers: Tensor) -> Tensor:
    is_known = answers != UNKNOWN
    wanted = is_known * answers / FULL
    weights = is_known * (1 + COVER_WEIGHT * wanted[:, 1:])
    return functional.binary_cross_entropy_with_logits(logits, wanted, weights, reduction="none")


def read_example(head: CutoutHead, path: Path) -> tuple[Tensor, list[tuple[Tensor, Tensor, Tensor]]]:
    """The trunk's loss, and the notes, pixels and answers of the blocks to draw."""
    features, colours, is_worn, pixels = load_example(path)
    hues = np.random.permutation(3)
    dropout = (np.random.random(CHANNELS) > 0.1) / np.float32(0.9)
    notes, guess, worn = head.read(
        torch.from_numpy(features * (feature_scale() * dropout))[None],
        torch.from_numpy(colours[..., hues]).permute(2, 0, 1)[None],
    )
    stride = CELL // GUESS
    middles = np.stack([pixels[at::stride, at::stride, 3:] for at in (1, 2)]).astype(np.float32)
    answers = torch.from_numpy(np.where(middles.max(0) == UNKNOWN, UNKNOWN, middles.mean(0))).permute(2, 0, 1)[None]
    losses = pixel_losses(guess, answers)
    on_garment = functional.avg_pool2d((answers[:, :1] == FULL).float(), GUESS)
    worn_loss = functional.binary_cross_entropy_with_logits(worn, torch.full_like(worn, is_worn), on_garment)

    rows, columns = features.shape[:2]
    need = functional.avg_pool2d(losses.detach().sum(1), GUESS).clamp(0.004, 0.5)
    blocks = []
    for index in torch.multinomial(need.flatten(), BLOCKS).tolist():
        top = min(max(index // columns - BLOCK // 2, 0), rows - BLOCK)
        left = min(max(index % columns - BLOCK // 2, 0), columns - BLOCK)
        block = pixels[top * CELL : (top + BLOCK) * CELL, left * CELL : (left + BLOCK) * CELL]
        layers = torch.from_numpy(block.transpose(2, 0, 1).astype(np.float32, order="C"))
        blocks.append((notes[0, :, top : top + BLOCK, left : left + BLOCK], layers[hues] / 255, layers[3:]))
    return 4 * losses.mean() + 0.1 * worn_loss, blocks


def train(worker: int, head: CutoutHead, steps: int, first_rate: float, last_rate: float) -> None:
    torch.set_flush_denormal(True)
    np.random.seed()
    optimiser = torch.optim.AdamW(head.parameters(), weight_decay=0.05, betas=(0.8, 0.98), fused=True)
    history = []
    for step in range(steps):
        if step % 100 == 0:
            paths = list(EXAMPLES.glob("*.patches.npy"))
        optimiser.param_groups[0]["lr"] = min(1, (step + 1) / 30) * np.interp(step, [0, steps], [first_rate, last_rate])
        losses, blocks = zip(*(read_example(head, path) for path in random.sample(paths, BATCH)), strict=True)
        notes, pixels, answers = map(torch.stack, zip(*(block for some in blocks for block in some), strict=True))
        trunk_loss, decoder_loss = (
            torch.stack(losses).mean(),
            2 * pixel_losses(head.draw(notes, pixels), answers).mean(),
        )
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
    parser.add_argument("--rates", type=float, nargs=2, default=[3e-3, 0], help="at the first step and the last")
    parser.add_argument("--workers", type=int, default=1, help="processes that each take that many steps")
    arguments = parser.parse_args()
    shared = CutoutHead()
    if CHECKPOINT.exists():
        shared.load_state_dict(torch.load(CHECKPOINT))
    # The workers update one set of weights without waiting for each other, which suits a CPU better than threads.
    job = (shared.share_memory(), arguments.steps, *arguments.rates)
    torch.multiprocessing.start_processes(train, job, arguments.workers, start_method="fork")
