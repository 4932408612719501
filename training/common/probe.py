"""A linear probe: an answer that is read straight from the backbone's summary of a picture."""

from collections.abc import Sequence

import numpy as np
import torch
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import GroupKFold, cross_val_score

from common.graphs import export_head
from common.paths import MODELS


def fit_probe(examples: Sequence[tuple[np.ndarray, int, int]]) -> torch.nn.Linear:
    """Each example is a summary, the answer, and the number of the photo or contributor that it came from."""
    summaries, answers, photos = map(np.array, zip(*examples, strict=True))
    mean, deviation = summaries.mean(0), summaries.std(0)
    standard = (summaries - mean) / deviation
    probe = LogisticRegression(C=0.003, max_iter=500)
    print("Right on unseen photos:", cross_val_score(probe, standard, answers, groups=photos, cv=GroupKFold()).mean())
    probe.fit(standard, answers)

    layer = torch.nn.Linear(len(mean), len(probe.coef_))
    weights = probe.coef_ / deviation
    layer.load_state_dict({"weight": torch.tensor(weights), "bias": torch.tensor(probe.intercept_ - weights @ mean)})
    return layer


def write_probe(name: str, output: str, examples: list[tuple[np.ndarray, bool, int]]) -> None:
    layer = fit_probe(examples)
    head = torch.nn.Sequential(layer, torch.nn.Sigmoid())
    export_head(head, MODELS / f"{name}.onnx", {"summary": torch.zeros(1, layer.in_features)}, [output])
