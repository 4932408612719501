"""Step 3: trains the head, reports how it does on the tuning photos and writes vision/models/facts.onnx."""

from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor

from facts.examples import Example, all_examples, is_for_tuning
from facts.export import export
from facts.identity import Identity
from facts.network import FactsHead
from facts.palette import palette
from facts.vocabulary import VALUES

EPOCHS, BATCH = 20, 128
LOSS_WEIGHTS = {"kind": 2.0, "warmth": 0.4, "pattern": 0.5, "view": 0.5}
# A rare value counts more, by this power of its rarity.
BALANCE = 0.35


@dataclass
class Examples:
    each: list[Example]
    pooled: Tensor
    palettes: Tensor
    # For each attribute: 2 for the best value, 1 for others that are right.
    marks: dict[str, Tensor]


def load(examples: list[Example]) -> Examples:
    def mark(right: list[str], values: list[str]) -> list[int]:
        return [(value in right) + (value in right[:1]) for value in values]

    pooled, swatches = (torch.from_numpy(np.stack(part)) for part in zip(*map(Example.features, examples), strict=True))
    marks = {
        name: torch.tensor([mark(example.labels.get(name, []), values) for example in examples])
        for name, values in VALUES.items()
    }
    return Examples(examples, pooled, torch.cat([palette(some / 255) for some in swatches.split(32)]), marks)


def _rarity(marks: Tensor) -> Tensor:
    """A weight for each example, which is 0 where the attribute is not known."""
    best = (marks == 2).float()
    weights = best @ (best.sum(0) + 10) ** -BALANCE
    return weights / weights[weights > 0].mean()


def _loss(logits: Tensor, marks: Tensor) -> Tensor:
    """Any right value will do, the best is a little better, and no value is ever ruled out."""
    logs = logits.log_softmax(1)
    any_right = logs.masked_fill(marks == 0, -30).logsumexp(1)
    return -(0.6 * any_right + 0.38 * (logs * (marks == 2)).sum(1) + 0.02 * logs.mean(1))


def fit(examples: Examples) -> FactsHead:
    head = FactsHead(examples.pooled, examples.palettes)
    weights = {name: LOSS_WEIGHTS.get(name, 1) * _rarity(marks) for name, marks in examples.marks.items()}
    rest = [parameter for name, parameter in head.named_parameters() if not name.startswith("colour")]
    groups = [{"params": rest, "weight_decay": 1.0}, {"params": list(head.colour.parameters()), "weight_decay": 0.02}]
    optimiser = torch.optim.AdamW(groups, fused=True)
    batches = [batch for _ in range(EPOCHS) for batch in torch.randperm(len(examples.each)).split(BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, [1.2e-3, 8e-3], len(batches), pct_start=0.15)
    for batch in batches:
        logits = head(examples.pooled[batch], examples.palettes[batch])
        losses = [(weights[name][batch] * _loss(logits[name], examples.marks[name][batch])).mean() for name in VALUES]
        optimiser.zero_grad()
        torch.stack(losses).sum().backward()
        optimiser.step()
        schedule.step()
    return head.eval()


def fit_identity(examples: Examples) -> Identity:
    def places(version: str) -> dict[str, int]:
        return {
            example.sticker: place
            for place, example in enumerate(examples.each)
            if example.version == version and "kind" in example.labels and example.source != "street"
        }

    plain, altered = places("plain"), places("altered")
    originals = [plain[sticker] for sticker in altered]
    return Identity(*(examples.pooled[list(rows)] for rows in (plain.values(), originals, altered.values())))


@torch.no_grad()
def report(head: FactsHead, examples: Examples) -> None:
    for name, logits in head(examples.pooled, examples.palettes).items():
        marks = examples.marks[name]
        is_right = marks.gather(1, logits.argmax(1, keepdim=True))[marks.any(1)] > 0
        print(f"{name}: {is_right.float().mean():.1%} of {len(is_right)}")


def main() -> None:
    torch.manual_seed(0)
    training = load([example for example in all_examples() if not is_for_tuning(example)])
    head = fit(training)
    report(head, load([example for example in all_examples() if is_for_tuning(example) and example.version == "plain"]))
    export(head, fit_identity(training))


if __name__ == "__main__":
    main()
