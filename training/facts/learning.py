"""How the head's networks learn from marks, which are 2 for an attribute's best value and 1 for other right ones."""

from collections.abc import Callable, Sequence

import torch
from torch import Tensor, nn


def descend(
    network: nn.Module, loss_of: Callable[[Tensor], Tensor], batches: Sequence[Tensor], rate: float, decay: float
) -> None:
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=decay, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, rate, len(batches), pct_start=0.15)
    for batch in batches:
        optimiser.zero_grad()
        loss_of(batch).backward()
        optimiser.step()
        schedule.step()
    network.eval()


def draw(weights: Tensor, steps: int, size: int) -> Sequence[Tensor]:
    """Batches of rows, each row as often as its weight says."""
    return torch.multinomial(weights.float(), steps * size, replacement=True).split(size)


def any_right_loss(logits: Tensor, marks: Tensor) -> Tensor:
    """Any right value will do, the best is a little better, and no value is ever ruled out. One for each row."""
    logs = logits.log_softmax(1)
    any_right = logs.masked_fill(marks == 0, -30).logsumexp(1)
    return -(0.6 * any_right + 0.38 * (logs * (marks == 2)).sum(1) + 0.02 * logs.mean(1))


def all_right_loss(logits: Tensor, marks: Tensor) -> Tensor:
    """Every right value gets its share, so the likeliest is the one that is least often wrong."""
    shares = torch.tensor([0, 0.4, 1])[marks]
    return nn.functional.cross_entropy(logits, shares / shares.sum(1, keepdim=True))
