"""Runs the exported model as the diagnosis function does (see its pixels.ts and network.ts)."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image, ImageOps

type Floats = NDArray[np.float64]

MAX_ASPECT = 2.25


@dataclass(frozen=True)
class View:
    side: int
    mirror: bool


def views_for(crop: str) -> list[View]:
    sides = (352, 416) if crop == "rice" else (256, 320)
    return [View(side, mirror=index % 2 == 1) for index, side in enumerate(sides)]


class ExportedModel:
    def __init__(self, model_dir: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1  # Callers run several photos at once instead.
        self._session = onnxruntime.InferenceSession(model_dir / "model.onnx", options)
        classes = json.loads(self._session.get_modelmeta().custom_metadata_map["classes"])
        self.classes: list[tuple[str, str]] = [(crop, label) for crop, label in classes]

    def labels_of(self, crop: str) -> dict[str, int]:
        """Each of the crop's labels, with its place in the logits."""
        return {label: at for at, (owner, label) in enumerate(self.classes) if owner == crop}

    def logits(self, image: Image.Image, views: list[View]) -> Floats:
        runs = [self._session.run(None, {"pixels": _render(image, v)})[0][0] for v in views]
        return np.asarray(np.mean(runs, axis=0), dtype=np.float64)


def _render(image: Image.Image, view: View) -> NDArray[np.uint8]:
    width, height = (round(view.side * min(n / min(image.size), MAX_ASPECT)) for n in image.size)
    resized = image.convert("RGB").resize((width, height), Image.Resampling.LANCZOS)
    return np.asarray(ImageOps.mirror(resized) if view.mirror else resized)[None]
