"""Trains a head on its stored views. The hand head starts as a copy of the person head. Resumable."""

import argparse
import time
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from person.corrections import correct
from person.labels import ARM_SKIN, BODY_SKIN, FOLDER, GROUPS, HEAD_FOLDERS, PARTS_OF_LABEL
from person.network import COARSE_STRIDE, GROUPING, LOGITS, PersonHead
from person.views import STEPS_PER_DEVIATION

CHECKPOINT = "head.pt"
VIEWS_PER_STEP = 3
# The trunk sees whole views. The decoder, which costs more a pixel, learns from small windows on the edges.
WINDOWS_PER_VIEW, WINDOW = 5, 96
PEAK_RATE, WARM_UP_STEPS, REPORT_EVERY = 2e-3, 60, 400
CHANNEL_DROPOUT = 0.1

PART_ALLOWED = torch.from_numpy(PARTS_OF_LABEL)
GROUP_ALLOWED = (PART_ALLOWED @ GROUPING).clamp(max=1)
GROUP_OF_LABEL = GROUP_ALLOWED.argmax(1).numpy()
# How often a window is put on an edge of each group, for the same length of edge.
EDGE_INTEREST = np.array([1, 2.5, 2.5, 0.7, 1, 0.7])


def read_view(path: Path) -> tuple[Tensor, Tensor, np.ndarray]:
    with np.load(path) as view:
        features = torch.from_numpy(view["features"])[None].float().div_(STEPS_PER_DEVIATION)
        return features, torch.from_numpy(view["rgb"])[None], correct(view["labels"], path.stem.split("-")[0])


def thin_out(labels: np.ndarray, stride: int, rng: Generator) -> Tensor:
    """One label at random from each square, so that on average a part's share of the square is taught."""
    return torch.from_numpy(labels[rng.integers(stride) :: stride, rng.integers(stride) :: stride].flatten()).long()


def as_rows(logits: Tensor) -> Tensor:
    return logits[:, :LOGITS].permute(1, 0, 2, 3).flatten(1)


def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    parts = logits[:-1].softmax(0)
    groups = GROUPING.T @ parts
    agreed = (groups + 1e-8) * GROUP_ALLOWED.T[:, labels]
    true_groups = (agreed / agreed.sum(0)).detach()
    part_loss = -((parts * PART_ALLOWED.T[:, labels]).sum(0) + 1e-3).log().mean()
    # The floor under the logarithm stops a wrongly labelled patch from pulling harder the surer the head is.
    group_loss = -(agreed.sum(0) + 1e-2).log().mean()
    overlap = (agreed.sum(1) + 20) / (groups.sum(1) + true_groups.sum(1) - agreed.sum(1) + 20)
    sureness = torch.cat([logits[-1, labels == ARM_SKIN], -logits[-1, labels == BODY_SKIN]])
    arm_loss = -(sureness.sigmoid() + 3e-2).log().sum() / (len(sureness) + 20)
    return 0.6 * part_loss + 0.7 * group_loss + 0.8 * (1 - overlap.mean()) + 0.15 * arm_loss


def pick_windows(labels: np.ndarray, rng: Generator) -> np.ndarray:
    """Top left corners, in the trunk's cells."""
    cells = labels[::COARSE_STRIDE, ::COARSE_STRIDE]
    on_edge = (cells != np.roll(cells, 1, 0)) | (cells != np.roll(cells, 1, 1))
    interest = (on_edge * EDGE_INTEREST[GROUP_OF_LABEL[cells]] + 0.015).ravel()
    centres = np.unravel_index(rng.choice(cells.size, WINDOWS_PER_VIEW, p=interest / interest.sum()), cells.shape)
    span = WINDOW // COARSE_STRIDE
    corners = np.stack(centres, axis=1) - rng.integers(2, span - 2, (WINDOWS_PER_VIEW, 2))
    return np.clip(corners, 0, np.array(cells.shape) - span)


def batch_loss(head: PersonHead, paths: list[Path], rng: Generator) -> Tensor:
    whole_logits, whole_labels, coarse_windows, pixel_windows, window_labels = [], [], [], [], []
    span = WINDOW // COARSE_STRIDE
    for path in paths:
        features, pixels, labels = read_view(path)
        coarse = head.coarse(features.mul_(torch.dropout(torch.ones(features.shape[3]), CHANNEL_DROPOUT, True)))
        whole_logits.append(as_rows(coarse))
        whole_labels.append(thin_out(labels, COARSE_STRIDE, rng))
        for row, column in pick_windows(labels, rng):
            rows, columns = (slice(start * COARSE_STRIDE, start * COARSE_STRIDE + WINDOW) for start in (row, column))
            coarse_windows.append(coarse[:, :, row : row + span, column : column + span])
            pixel_windows.append(pixels[:, rows, columns] * (torch.randn(3) * 0.03 + rng.uniform(0.85, 1.1)))
            window_labels.append(thin_out(labels[rows, columns], 2, rng))
    coarse_batch = torch.cat(coarse_windows).contiguous(memory_format=torch.channels_last)
    fine = head.decoder(coarse_batch, torch.cat(pixel_windows).permute(0, 3, 1, 2))
    whole_loss = loss_of(torch.cat(whole_logits, 1), torch.cat(whole_labels))
    return 0.7 * whole_loss + loss_of(as_rows(fine), torch.cat(window_labels))


@torch.no_grad()
def tuning_overlaps(head: torch.nn.Module, folder: Path) -> str:
    confusion = np.zeros(len(GROUPS) ** 2)
    for path in (folder / "tune").glob("*.npz"):
        features, pixels, labels = read_view(path)
        found = (head(features, pixels)[0][0, :, ::2, ::2].permute(1, 2, 0) @ GROUPING).argmax(2).numpy()
        pairs = GROUP_OF_LABEL[labels[::2, ::2]] * len(GROUPS) + found
        confusion += np.bincount(pairs.ravel(), minlength=confusion.size)
    table = confusion.reshape(len(GROUPS), -1)
    overlaps = table.diagonal() / np.maximum(table.sum(0) + table.sum(1) - table.diagonal(), 1)
    return ", ".join(f"{group} {overlap:.3f}" for group, overlap in zip(GROUPS, overlaps, strict=True))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("head", choices=HEAD_FOLDERS)
    parser.add_argument("steps", type=int)
    arguments = parser.parse_args()
    folder, steps = HEAD_FOLDERS[arguments.head], arguments.steps
    checkpoint = folder / CHECKPOINT
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    head = PersonHead()
    average = AveragedModel(head, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True).eval()
    optimiser = torch.optim.AdamW(head.parameters(), betas=(0.9, 0.98), weight_decay=0.08, fused=True)
    done = 0
    if checkpoint.exists():
        saved = torch.load(checkpoint)
        head.load_state_dict(saved["head"])
        optimiser.load_state_dict(saved["optimiser"])
        done = saved["step"]
    elif arguments.head == "hand":
        head.load_state_dict(torch.load(FOLDER / CHECKPOINT)["head"])

    rng = np.random.default_rng(done)
    for start in range(done, steps, REPORT_EVERY):
        paths = sorted((folder / "train").glob("*.npz"))
        for step in range(start, start + REPORT_EVERY):
            optimiser.param_groups[0]["lr"] = PEAK_RATE * min((step + 1) / WARM_UP_STEPS, max(0, 1 - step / steps))
            optimiser.zero_grad()
            batch_loss(head, [paths[at] for at in rng.integers(len(paths), size=VIEWS_PER_STEP)], rng).backward()
            torch.nn.utils.clip_grad_norm_(head.parameters(), 1.5)
            optimiser.step()
            average.update_parameters(head)
        done = start + REPORT_EVERY
        torch.save({"head": average.module.state_dict(), "optimiser": optimiser.state_dict(), "step": done}, checkpoint)
        print(f"step {done}, {time.process_time() / 60:.1f} min: {tuning_overlaps(average, folder)}", flush=True)


if __name__ == "__main__":
    main()
