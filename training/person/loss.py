"""How far the head's answer is from labels that may each allow several parts."""

import torch
from torch import Tensor
from torch.nn import functional

from common.device import DEVICE
from person.labels import ARM, GROUP_OF_PART, GROUPS, HAIR, NOT_ARM, PART_BITS, SKIN

_PART_BITS, _GROUP_BITS = (
    torch.tensor([int(each) for each in bits], dtype=torch.int16, device=DEVICE)[:, None]
    for bits in (PART_BITS, GROUPS.values())
)
_GROUPING = torch.tensor(GROUP_OF_PART.T, device=DEVICE)
# Pixels on an edge of hair or skin count this many times more: a try-on keeps them, with any scrap of old cloth.
KEPT_EDGE_WEIGHT = 4
# Floors under the logarithm stop a wrongly labelled patch from pulling harder the surer the head is.
PART_FLOOR, GROUP_FLOOR, ARM_FLOOR = 2e-3, 1e-2, 3e-2
# A share of all pixels, added to each overlap so that a part that is absent from a batch counts as right.
SLACK = 5e-4


def overlaps(found: Tensor, agreed: Tensor) -> Tensor:
    """The soft IoU of each row, where a pixel truly is whichever of its allowed rows the head prefers."""
    truth, shared, slack = (agreed / agreed.sum(0)).detach().sum(1), agreed.sum(1), SLACK * found.shape[1]
    return (shared + slack) / (found.sum(1) + truth - shared + slack)


def compare(parts: Tensor, labels: Tensor) -> list[tuple[Tensor, Tensor]]:
    """For parts and then groups: each one's likelihood at each pixel, and as much of it as the labels allow."""
    return [
        (found, (found + 1e-8) * (labels.flatten() & bits != 0))
        for found, bits in ((parts, _PART_BITS), (_GROUPING @ parts, _GROUP_BITS))
    ]


@torch.autocast(DEVICE.type, enabled=False)
def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    kept = functional.avg_pool2d((labels & int(HAIR | SKIN) != 0).float(), 5, 1, 2, count_include_pad=False)
    weights = (1 + KEPT_EDGE_WEIGHT * 4 * kept * (1 - kept)).flatten()
    rows, arm = logits.transpose(0, 1).flatten(1).float().split(len(PART_BITS))
    terms = []
    for (found, agreed), floor in zip(compare(rows.softmax(0), labels), (PART_FLOOR, GROUP_FLOOR), strict=True):
        # Only what a batch holds counts, or the head would learn never to risk a hat or a scarf.
        missed = (1 - overlaps(found, agreed)) * ((agreed > 0).float().mean(1) > SLACK)
        terms += [-0.65 * (weights * (agreed.sum(0) + floor).log()).mean(), 0.7 * missed.mean()]
    sign = ((labels & int(ARM) != 0).float() - (labels & int(NOT_ARM) != 0).float()).flatten()
    terms.append(-0.15 * (sign.abs() * ((sign * arm).sigmoid() + ARM_FLOOR).log()).sum() / (sign.abs().sum() + 20))
    return torch.stack(terms)
