"""Trains the network on fresh examples, from its checkpoint if there is one, and writes it to vision/models."""

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from belongings.examples import SIDE, make_example
from belongings.network import CLUES, Belongings
from belongings.readings import FOLDER
from common.device import DEVICE
from common.fit import fit, training_arguments
from common.graphs import DETAIL_AXES, MASK_AXES, export_head
from common.jitter import jitter_colours
from common.paths import MODELS

CHECKPOINT = FOLDER / "network.pt"
BATCH = 6
# In pixels of a batch: added to each overlap, so that finding nothing where there is nothing counts as right.
SLACK = 100


def next_loss(network: Belongings, rng: np.random.Generator) -> Tensor:
    examples = [make_example(rng) for _ in range(BATCH)]
    pixels, clues, truth, weight = (
        torch.from_numpy(np.stack([each[name] for each in examples])).to(DEVICE) for name in examples[0]
    )
    logits = network.logits(jitter_colours(pixels.clamp(0, 255)), clues)
    wrong = functional.binary_cross_entropy_with_logits(logits, truth, weight)
    # What the reading already holds would drown a strap.
    unread = functional.avg_pool2d(truth * (clues[:, :1] > 0.5), 3, 1, 1) == 0
    found, missed = (each * weight * unread for each in (logits.sigmoid(), truth))
    overlap = (2 * (found * truth).sum() + SLACK) / ((found + missed).sum() + SLACK)
    return torch.stack([20 * wrong, 0.5 * (1 - overlap)])


def export(network: Belongings) -> None:
    inputs = {"pixels": torch.zeros(1, SIDE, SIDE, 3, dtype=torch.uint8), "clues": torch.zeros(1, CLUES, SIDE, SIDE)}
    axes = {"pixels": DETAIL_AXES, "clues": MASK_AXES, "belongings": MASK_AXES}
    export_head(network.cpu(), MODELS / "belongings.onnx", inputs, ["belongings"], **axes)


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--rate", type=float, default=4e-3)
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)
    network, rng = Belongings(), np.random.default_rng()
    if CHECKPOINT.exists():
        network.load_state_dict(torch.load(CHECKPOINT))
    fit(network, lambda: next_loss(network, rng), CHECKPOINT, arguments.minutes, arguments.rate)
    export(network)


if __name__ == "__main__":
    main()
