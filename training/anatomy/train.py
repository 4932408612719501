"""Step 2: trains the head on fresh views, going on from its checkpoint if there is one."""

from collections.abc import Iterator
from random import randrange

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from anatomy.alter import MIRRORED_LAYERS, mirrored_name
from anatomy.labels import LANDMARKS
from anatomy.network import CELLS, CHECKPOINT, AnatomyHead, cell_centres, elect
from anatomy.piece import ALPHA, PARTS
from anatomy.views import DETAIL, training_view, tuning_views
from common.backbone import read_features, run_backbone
from common.device import DEVICE, half_precision
from common.examples import Batch, Example, stream_batches
from common.fit import fit, training_arguments
from common.jitter import jitter_colours

# For a batch of one: it grows with the root of the batch's size.
RATE = 1.8e-4
# The inside is the smallest part, and the one whose faults show most.
PART_WEIGHTS = torch.tensor([4 if part == "inside" else 0.5 for part in PARTS], device=DEVICE)
TWIN_LAYERS = torch.tensor(MIRRORED_LAYERS, device=DEVICE)
TWIN_LANDMARKS = torch.tensor([LANDMARKS.index(mirrored_name(name)) for name in LANDMARKS], device=DEVICE)


def _vary(views: Batch) -> Batch:
    """Mirrors every other view and changes all their colours, so that one shown again looks new."""
    layers, landmarks = views["layers"], views["landmarks"]
    some = slice(randrange(2), None, 2)
    layers[some] = layers[some].flip(2)[..., TWIN_LAYERS]
    landmarks[some] = landmarks[some, TWIN_LANDMARKS]
    landmarks[some, :, 0] = 1 - landmarks[some, :, 0]
    layers[..., :ALPHA] = jitter_colours(layers[..., :ALPHA], 1.5)
    return views


def _shrunk(layers: Tensor, side: int) -> Tensor:
    return functional.interpolate(layers.permute(0, 3, 1, 2).float(), side, mode="bilinear", antialias=True)


def _on_white(layers: Tensor) -> Tensor:
    return 255 - (255 - layers[..., :ALPHA]) * (layers[..., ALPHA, None] / 255)


def _read(views: Batch) -> Batch:
    """What the head is given, and what it should answer. The served graph is the quicker backbone on a processor."""
    layers = views["layers"]
    pixels, masks = _on_white(layers), _shrunk(layers[..., ALPHA:], DETAIL // 2) / 255
    if DEVICE.type == "cpu":
        patches = torch.stack([torch.tensor(run_backbone(each.byte().numpy())[0]) for each in pixels])
    else:
        patches = read_features(pixels)[0]
    return {
        "patches": patches.permute(0, 2, 3, 1).half(),
        "detail": _shrunk(torch.cat([pixels, layers[..., ALPHA, None]], 3), DETAIL).permute(0, 2, 3, 1).round().byte(),
        "cloth": masks[:, :1].half(),
        "parts": masks[:, 1:].half(),
        "landmarks": views["landmarks"],
    }


def _read_view(random: np.random.Generator) -> Example:
    return {name: part[0].numpy() for name, part in _read(_vary(_alone(training_view(random)))).items()}


def _alone(view: Example) -> Batch:
    return {name: torch.tensor(part[None], device=DEVICE) for name, part in view.items()}


def _stream_readings(size: int, workers: int) -> Iterator[Batch]:
    """On a processor the backbone costs most, so there each view is read once, however often it is shown."""
    if DEVICE.type == "cpu":
        return stream_batches(_read_view, size, workers)
    return (_read(_vary(views)) for views in stream_batches(training_view, size, workers))


def _run(head: AnatomyHead, views: Batch) -> tuple[Tensor, Tensor, Tensor]:
    return head(views["patches"].permute(0, 3, 1, 2).float(), views["detail"])


def _landmark_loss(scores: Tensor, votes: Tensor, landmarks: Tensor) -> Tensor:
    known, truth = landmarks.isfinite().all(2), landmarks.nan_to_num()[..., None]
    nearness = (-(cell_centres(DEVICE) - truth).square().sum(2) * CELLS**2).clamp(min=-30).softmax(2)
    costs = 0.7 * CELLS * (votes - truth).abs().sum(2) - scores.log_softmax(2)
    return ((costs * nearness).sum(2) * known).sum() / known.sum()


def _part_loss(logits: Tensor, views: Batch) -> Tensor:
    cloth, truth = views["cloth"].float(), views["parts"].float()
    likely, weight = logits.sigmoid(), (2 * cloth).clamp(max=1)
    dice = (2 * (likely * truth * weight).sum((2, 3)) + 20) / (((likely + truth) * weight).sum((2, 3)) + 20)
    missed = ((1 - dice).mean(0) * PART_WEIGHTS).sum()
    return 15 * functional.binary_cross_entropy_with_logits(logits, truth, weight) + missed


@torch.inference_mode()
def report(head: AnatomyHead) -> str:
    """On the tuning pieces: each landmark's mean miss in hundredths of the view, and each part's overlap."""
    apart, found, truth = [], [], []
    for view in tuning_views():
        views = _read(_alone(view))
        with half_precision():
            scores, votes, logits = _run(head, views)
        cloth, parts = views["cloth"], views["parts"]
        apart.append((elect(scores, votes) - views["landmarks"]).norm(dim=2))
        found.append((logits > 0) & (cloth > 0.5))
        truth.append((parts > 0.5) & (cloth > 0.5))
    misses, claims = 100 * torch.cat(apart).nanmean(0), torch.stack([torch.cat(found), torch.cat(truth)])
    overlaps = claims.all(0).sum((0, 2, 3)) / claims.any(0).sum((0, 2, 3))
    figures = zip(("mean", *LANDMARKS, *PARTS), [misses.nanmean(), *misses, *overlaps], strict=True)
    return " ".join(f"{name} {value:.2f}" for name, value in figures)


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--batch", type=int, default=48)
    arguments = parser.parse_args()
    torch.set_flush_denormal(True)
    head = AnatomyHead()
    if CHECKPOINT.exists():
        head.load_state_dict(torch.load(CHECKPOINT))
    batches = _stream_readings(arguments.batch, arguments.workers)

    def next_loss() -> Tensor:
        views = next(batches)
        scores, votes, logits = _run(head, views)
        return torch.stack([_landmark_loss(scores, votes, views["landmarks"]), _part_loss(logits, views)])

    fit(head, next_loss, CHECKPOINT, arguments.minutes, RATE * arguments.batch**0.5)
    print(report(head))


if __name__ == "__main__":
    main()
