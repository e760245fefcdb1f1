"""Fits each crop's temperature and thresholds on the calibration slice, and writes card.json."""

import argparse
import json
import os
from collections.abc import Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict, dataclass
from pathlib import Path

import numpy as np
from PIL import Image
from scipy.special import betaincc, log_softmax, softmax

from cropmodel.inference import ExportedModel, Floats, views_for
from cropmodel.photos import OTHER, Photo, group_by, read_train_photos, split_for_calibration

HEALTHY = "healthy"
TEMPERATURES = np.geomspace(0.4, 3, 100).round(3)
# However good the average, an answer that is wrong one time in four isn't worth acting on.
THRESHOLDS = np.arange(0.75, 0.951, 0.01).round(2)
UNPROVEN_THRESHOLD = 0.98
# How far, on a log scale, a crop's temperature is expected to lie from the common one.
TEMPERATURE_SPREAD = 0.2

# The product needs 85% overall and 70% in each crop. The rest is a margin for other farms.
OVERALL_PRECISION = 0.93
CROP_PRECISION = 0.80
# A precision counts as reached when the slice makes it this likely, so small slices get more care.
CERTAINTY = 0.8


@dataclass(frozen=True)
class Answer:
    score: float
    label: str
    right: bool


class CropSlice:
    """The model's outputs on one crop's calibration photos."""

    def __init__(self, model: ExportedModel, crop: str, photos: Sequence[Photo]) -> None:
        labels = model.labels_of(crop)
        columns = list(labels.values())
        with ThreadPoolExecutor(os.cpu_count()) as pool:
            runs = pool.map(lambda p: model.logits(Image.open(p.path), views_for(crop)), photos)
            logits = np.stack(list(runs))
        self._labels = list(labels)
        self._logits = logits[:, columns]
        self._crop_share = softmax(logits, axis=1)[:, columns].sum(1)
        self._truth = np.array([self._labels.index(photo.label) for photo in photos])

    def losses(self) -> Floats:
        """The negative log-likelihood at each of TEMPERATURES."""
        scaled = log_softmax(self._logits / TEMPERATURES[:, None, None], axis=2)
        return np.asarray(-scaled[:, np.arange(len(self._truth)), self._truth].sum(1))

    def answers(self, temperature: float) -> list[Answer]:
        scores = softmax(self._logits / temperature, axis=1).max(1) * self._crop_share
        return [
            Answer(score, self._labels[best], right=best == truth)
            for score, best, truth in zip(scores, self._logits.argmax(1), self._truth, strict=True)
        ]


def fit_temperatures(slices: dict[str, CropSlice]) -> dict[str, float]:
    """Each is drawn towards the one that fits all crops, since some slices are small."""
    losses = {crop: part.losses() for crop, part in slices.items()}
    common = np.median([TEMPERATURES[loss.argmin()] for loss in losses.values()])
    prior = (np.log(TEMPERATURES / common) / TEMPERATURE_SPREAD) ** 2 / 2
    return {crop: float(TEMPERATURES[(loss + prior).argmin()]) for crop, loss in losses.items()}


def reaches(given: Sequence[Answer], precision: float) -> bool:
    right = sum(answer.right for answer in given)
    return bool(betaincc(right + 0.5, len(given) - right + 0.5, precision) >= CERTAINTY)


def lowest_threshold(answers: Sequence[Answer], precision: float, floor: float) -> float:
    """The lowest threshold from `floor` up that reaches the precision."""
    for threshold in THRESHOLDS[floor <= THRESHOLDS]:
        if reaches([answer for answer in answers if answer.score >= threshold], precision):
            return float(threshold)
    return UNPROVEN_THRESHOLD


def problems(answers: Iterable[Answer]) -> list[Answer]:
    return [answer for answer in answers if answer.label != HEALTHY]


def fit_threshold(answers: Sequence[Answer], label: str, floor: float) -> float:
    """A label is trusted on its own record, or on that of all its crop's problems together."""
    own = lowest_threshold([a for a in answers if a.label == label], CROP_PRECISION, floor)
    if label == HEALTHY:
        return own
    return min(own, lowest_threshold(problems(answers), CROP_PRECISION, floor))


def named(answers: Iterable[Answer], thresholds: dict[str, float]) -> list[Answer]:
    return [answer for answer in problems(answers) if answer.score >= thresholds[answer.label]]


def fit_thresholds(
    model: ExportedModel, answers: dict[str, list[Answer]]
) -> dict[str, dict[str, float]]:
    """By crop and label, above the lowest common floor that gives the overall precision."""
    for floor in THRESHOLDS:
        thresholds = {
            crop: {label: fit_threshold(own, label, floor) for label in model.labels_of(crop)}
            for crop, own in answers.items()
        }
        given = [a for crop, own in answers.items() for a in named(own, thresholds[crop])]
        if reaches(given, OVERALL_PRECISION):
            return thresholds
    raise SystemExit("No threshold makes this model precise enough.")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True, help="folder with manifest.csv")
    parser.add_argument("--paddy", type=Path, required=True, help="folder with data/train_images")
    parser.add_argument("--model-dir", type=Path, required=True, help="folder with model.onnx")
    args = parser.parse_args()

    model = ExportedModel(args.model_dir)
    _, photos = split_for_calibration(read_train_photos(args.photos, args.paddy))
    slices = {
        crop: CropSlice(model, crop, members)
        for crop, members in sorted(group_by(photos, lambda photo: photo.crop).items())
        if crop != OTHER
    }
    temperatures = fit_temperatures(slices)
    answers = {crop: part.answers(temperatures[crop]) for crop, part in slices.items()}
    thresholds = fit_thresholds(model, answers)

    crops = {
        crop: {
            "labels": model.labels_of(crop),
            "views": [asdict(view) for view in views_for(crop)],
            "temperature": temperatures[crop],
            "thresholds": thresholds[crop],
        }
        for crop in slices
    }
    card = {"crops": crops, "notAPlant": model.labels_of(OTHER)["not-a-plant"]}
    (args.model_dir / "card.json").write_text(json.dumps(card, indent=2) + "\n", encoding="utf-8")

    for crop, own in answers.items():
        given = named(own, thresholds[crop])
        print(
            f"{crop:8} top-1 {sum(a.right for a in own)}/{len(own)}, "
            f"right when named {sum(a.right for a in given)}/{len(given)}"
        )


if __name__ == "__main__":
    main()
