"""Where the training scripts read photos, keep resumable work and write models."""

import os
from pathlib import Path

MODELS = Path(__file__).resolve().parents[2] / "vision" / "models"
PHOTOS = Path(os.environ["PHOTOS_DIR"])
WORK = Path(os.environ["WORK_DIR"])
