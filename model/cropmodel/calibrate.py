"""Fits each crop's temperature and thresholds on the calibration slice, and writes card.json."""

import argparse
import json
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from pathlib import Path

import numpy as np
from PIL import Image
from scipy.special import log_softmax, softmax
from scipy.stats import beta

from cropmodel.inference import ExportedModel, Floats, views_for
from cropmodel.photos import OTHER, Photo, group_by, read_train_photos, split_for_calibration

TEMPERATURES = np.geomspace(0.4, 3, 100).round(3)
THRESHOLDS = np.arange(0.5, 0.951, 0.01).round(2)
# How far, on a log scale, a crop's temperature is expected to lie from the common one.
TEMPERATURE_SPREAD = 0.2

# The product needs 85% overall and 70% in each crop. The rest is a margin for other farms.
OVERALL_PRECISION = 0.90
CROP_PRECISION = 0.80
# A precision counts as reached when the slice makes it this likely, so small slices get more care.
CERTAINTY = 0.8


@dataclass(frozen=True)
class Answer:
    score: float
    healthy: bool
    right: bool


class CropSlice:
    """The model's outputs on one crop's calibration photos."""

    def __init__(self, model: ExportedModel, crop: str, photos: Sequence[Photo]) -> None:
        labels = model.labels_of(crop)
        columns = list(labels.values())
        logits = np.stack([model.logits(Image.open(p.path), views_for(crop)) for p in photos])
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
            Answer(score, healthy=self._labels[best] == "healthy", right=best == truth)
            for score, best, truth in zip(scores, self._logits.argmax(1), self._truth, strict=True)
        ]


def fit_temperatures(slices: dict[str, CropSlice]) -> dict[str, float]:
    """Each is drawn towards the one that fits all crops, since some slices are small."""
    losses = {crop: part.losses() for crop, part in slices.items()}
    common = np.median([TEMPERATURES[loss.argmin()] for loss in losses.values()])
    prior = (np.log(TEMPERATURES / common) / TEMPERATURE_SPREAD) ** 2 / 2
    return {crop: float(TEMPERATURES[(loss + prior).argmin()]) for crop, loss in losses.items()}


def lowest_threshold(answers: Sequence[Answer], precision: float, floor: float = 0) -> float:
    """The lowest threshold from `floor` up that reaches the precision, or else the highest."""
    for threshold in THRESHOLDS[floor <= THRESHOLDS]:
        given = [answer.right for answer in answers if answer.score >= threshold]
        right = sum(given)
        if beta.sf(precision, right + 0.5, len(given) - right + 0.5) >= CERTAINTY:
            return float(threshold)
    return float(THRESHOLDS[-1])


def fit_thresholds(answers: dict[str, list[Answer]], *, healthy: bool) -> dict[str, float]:
    """One threshold for the overall precision, raised for each crop that needs more."""
    of_kind = {crop: [a for a in own if a.healthy == healthy] for crop, own in answers.items()}
    common = lowest_threshold([a for own in of_kind.values() for a in own], OVERALL_PRECISION)
    return {crop: lowest_threshold(own, CROP_PRECISION, common) for crop, own in of_kind.items()}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True, help="folder with manifest.csv")
    parser.add_argument("--paddy", type=Path, required=True, help="folder with data/train_images")
    parser.add_argument("--model-dir", type=Path, required=True, help="folder with model.onnx")
    parser.add_argument("--threads", type=int, default=2)
    args = parser.parse_args()

    model = ExportedModel(args.model_dir, args.threads)
    _, photos = split_for_calibration(read_train_photos(args.photos, args.paddy))
    slices = {
        crop: CropSlice(model, crop, members)
        for crop, members in sorted(group_by(photos, lambda photo: photo.crop).items())
        if crop != OTHER
    }
    temperatures = fit_temperatures(slices)
    answers = {crop: part.answers(temperatures[crop]) for crop, part in slices.items()}
    problem = fit_thresholds(answers, healthy=False)
    healthy = fit_thresholds(answers, healthy=True)

    crops = {
        crop: {
            "labels": model.labels_of(crop),
            "views": [asdict(view) for view in views_for(crop)],
            "temperature": temperatures[crop],
            "thresholds": {"problem": problem[crop], "healthy": healthy[crop]},
        }
        for crop in slices
    }
    card = {"crops": crops, "notAPlant": model.labels_of(OTHER)["not-a-plant"]}
    (args.model_dir / "card.json").write_text(json.dumps(card, indent=2) + "\n", encoding="utf-8")

    for crop, own in answers.items():
        named = [a.right for a in own if not a.healthy and a.score >= problem[crop]]
        print(
            f"{crop:8} top-1 {sum(a.right for a in own)}/{len(own)}, "
            f"right when named {sum(named)}/{len(named)} from {problem[crop]}"
        )


if __name__ == "__main__":
    main()
