"""Step 3: trains the head on the cached views. It resumes from its checkpoint."""

from typing import Any

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from anatomy.labels import FOLDER, LANDMARKS
from anatomy.network import CELLS, AnatomyHead, cell_centres, elect
from anatomy.piece import ALPHA, PARTS
from common.splits import Split
from cutout.features import STEPS as FEATURE_STEPS

CHECKPOINT = FOLDER / "head.pt"
STEPS, BATCH = 4600, 12
# The inside is the smallest part, and the one whose faults show most.
PART_WEIGHTS = torch.tensor([4 if part == "inside" else 0.5 for part in PARTS])

Views = dict[str, Tensor]


def _halved(masks: np.ndarray) -> Tensor:
    return functional.avg_pool2d(torch.tensor(masks).permute(0, 3, 1, 2).float(), 2).round().byte()


def load_views(split: Split) -> list[Views]:
    views = []
    for path in sorted((FOLDER / "views" / split).glob("*.npy")):
        saved = np.load(path)
        fields = {name: torch.tensor(saved[name].copy()) for name in ("features", "detail", "landmarks")}
        fields |= {"parts": _halved(saved["parts"]), "cloth": _halved(saved["detail"][..., ALPHA:])}
        views += [{name: values[index] for name, values in fields.items()} for index in range(len(saved))]
    return views


def _run(head: AnatomyHead, views: Views) -> tuple[Tensor, Tensor, Tensor]:
    return head(views["features"].float() / FEATURE_STEPS, views["detail"])


def _landmark_loss(scores: Tensor, votes: Tensor, landmarks: Tensor) -> Tensor:
    known = landmarks.isfinite().all(2)
    truth = landmarks[known][..., None]
    nearness = (-(cell_centres() - truth).square().sum(1) * CELLS**2).clamp(min=-30).softmax(1)
    miss = ((votes[known] - truth).abs().sum(1) * nearness).sum(1).mean() * CELLS
    return functional.cross_entropy(scores[known], nearness) + 0.7 * miss


def _part_loss(logits: Tensor, views: Views) -> Tensor:
    truth, weight = views["parts"] / 255, (views["cloth"] / 128).clamp(max=1)
    likely = logits.sigmoid()
    dice = (2 * (likely * truth * weight).sum((2, 3)) + 20) / (((likely + truth) * weight).sum((2, 3)) + 20)
    return 15 * functional.binary_cross_entropy_with_logits(logits, truth, weight) + (1 - dice).mean(0) @ PART_WEIGHTS


@torch.inference_mode()
def report(head: AnatomyHead, tuning: list[Views]) -> str:
    """Each landmark's mean miss in hundredths of the view, and each part's overlap."""
    answers = [_run(head.eval(), default_collate(tuning[at : at + BATCH])) for at in range(0, len(tuning), BATCH)]
    scores, votes, logits = (torch.cat(each) for each in zip(*answers, strict=True))
    views = default_collate(tuning)
    misses = 100 * (elect(scores, votes) - views["landmarks"]).norm(dim=2).nanmean(0)
    found, truth = (logits > 0) & (views["cloth"] > 127), (views["parts"] > 127) & (views["cloth"] > 127)
    overlaps = (found & truth).sum((0, 2, 3)) / (found | truth).sum((0, 2, 3))
    figures = zip(("mean", *LANDMARKS, *PARTS), [misses.nanmean(), *misses, *overlaps], strict=True)
    return " ".join(f"{name} {value:.2f}" for name, value in figures if value.isfinite() and "right" not in name)


def main() -> None:
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    views, tuning = load_views("train"), load_views("tune")
    head = AnatomyHead().to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    optimiser = torch.optim.AdamW(head.parameters(), 2.5e-3, weight_decay=0.2, fused=True)
    schedule = torch.optim.lr_scheduler.LambdaLR(optimiser, lambda step: min((step + 1) / 60, 1, 2 - 2 * step / STEPS))
    states: dict[str, Any] = {"head": head, "optimiser": optimiser, "schedule": schedule}
    if CHECKPOINT.exists():
        for name, state in torch.load(CHECKPOINT).items():
            states[name].load_state_dict(state)
    for step in range(schedule.last_epoch + 1, STEPS + 1):
        batch = default_collate([views[index] for index in np.random.default_rng(step).choice(len(views), BATCH)])
        scores, votes, logits = _run(head.train(), batch)
        loss = _landmark_loss(scores, votes, batch["landmarks"]) + _part_loss(logits, batch)
        optimiser.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(head.parameters(), 5)
        optimiser.step()
        schedule.step()
        if step % 100 == 0:
            torch.save({name: each.state_dict() for name, each in states.items()}, CHECKPOINT)
        if (STEPS - step) % 400 == 0:
            print(f"step {step}, loss {loss.item():.2f}: {report(head, tuning)}", flush=True)


if __name__ == "__main__":
    main()
