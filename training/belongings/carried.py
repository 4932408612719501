"""Outlines the papers, cameras and bags that the street photos' makers left out. The boxes are model-labelled."""

import csv
from pathlib import Path

import cv2
import numpy as np

from belongings.readings import READINGS
from common.masks import grow
from common.sam import Teacher
from person.labels import BACKGROUND, BAG

# In pixels: SAM sees this much around a box.
CONTEXT = 30


def add_carried(path: Path, box: np.ndarray) -> None:
    with np.load(path) as stored:
        rgb, clues, labels = stored["rgb"], stored["clues"], stored["labels"]
    (left, top), (right, bottom) = np.maximum(box[:2] - CONTEXT, 0), box[2:] + CONTEXT
    window = labels[top:bottom, left:right]
    box = box - [left, top, left, top]
    boxed = cv2.rectangle(np.zeros(window.shape, np.uint8), box[:2].tolist(), box[2:].tolist(), [1], cv2.FILLED) > 0
    thing = np.median(Teacher(rgb[top:bottom, left:right], 512).in_box(box), axis=0) > 0
    unlabelled = window & BACKGROUND > 0
    window[unlabelled & grow(boxed, 2)] = BACKGROUND | BAG
    window[unlabelled & boxed & thing] = BAG
    np.savez(path, rgb=rgb, clues=clues, labels=labels)


if __name__ == "__main__":
    with Path(__file__).with_suffix(".csv").open() as table:
        for photo, *corners in list(csv.reader(table))[1:]:
            add_carried(READINGS / f"{photo}.npz", np.array(corners, int))
