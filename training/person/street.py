"""Mends the street photos' labels for training. Resumable."""

from pathlib import Path

from common.images import read_rgb
from common.street import labelled_photos, street_labels
from person.arms import KNUCKLES, WRISTS, find_landmarks, split_skin
from person.corrections import doubt_handles, doubt_slips, renamed
from person.hands import redraw_hand
from person.reading import read_parts
from person.scene import Scene, notes_of, write_notes

PATCHES = 2000


def mend(photo: Path) -> None:
    scene = Scene(read_rgb(photo), renamed(photo))
    landmarks = find_landmarks(scene.rgb, street_labels(photo.stem))
    labels, hands = split_skin(scene.labels, landmarks, scene.figure.height), []
    for knuckle, wrist in zip(landmarks[KNUCKLES], landmarks[WRISTS], strict=True):
        if (redrawn := redraw_hand(Scene(scene.rgb, labels), knuckle, wrist)) is not None:
            labels = redrawn
            hands.append(knuckle)
    write_notes(photo, doubt_slips(doubt_handles(labels), read_parts(scene.rgb, PATCHES)[0]), hands)


if __name__ == "__main__":
    for path in labelled_photos("tune") + labelled_photos("train"):
        if not notes_of(path).exists():
            mend(path)
