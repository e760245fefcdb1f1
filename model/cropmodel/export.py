"""Writes a checkpoint as an ONNX file, with its weights stored at half precision."""

import argparse
import io
import json
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper

from cropmodel.network import CropNet

SMALLEST_HALVED = 1024
LOGIT_TOLERANCE = 0.1


def load_checkpoint(checkpoint: Path, backbone: Path) -> tuple[CropNet, list[tuple[str, str]]]:
    saved = torch.load(checkpoint)
    net = CropNet(backbone, len(saved["classes"]))
    net.make_tunable(_noise(2, 64, 64))  # The checkpoint replaces the scales measured here.
    net.load_state_dict(saved["weights"])
    return net.eval(), saved["classes"]


def to_onnx(net: CropNet) -> onnx.ModelProto:
    file = io.BytesIO()
    torch.onnx.export(
        net,
        (_noise(1, 256, 256),),
        file,  # type: ignore[arg-type]
        input_names=["pixels"],
        output_names=["logits"],
        dynamic_axes={"pixels": {1: "height", 2: "width"}},
        opset_version=17,
        dynamo=False,
    )
    return onnx.load_from_string(file.getvalue())


def halve_weights(model: onnx.ModelProto) -> None:
    """Halves the file. The runtime casts the weights back once, as it loads them."""
    for tensor in model.graph.initializer:
        values, name = numpy_helper.to_array(tensor), tensor.name
        if values.dtype == np.float32 and values.size >= SMALLEST_HALVED:
            tensor.CopyFrom(numpy_helper.from_array(values.astype(np.float16), f"{name}.half"))
            cast = helper.make_node("Cast", [tensor.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)


def _noise(count: int, height: int, width: int) -> torch.Tensor:
    return torch.randint(96, 160, (count, height, width, 3), dtype=torch.uint8)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--backbone", type=Path, required=True, help="ImageNet weights")
    parser.add_argument("--model-dir", type=Path, required=True, help="where model.onnx goes")
    args = parser.parse_args()

    torch.manual_seed(0)
    net, classes = load_checkpoint(args.checkpoint, args.backbone)
    odd_sized = _noise(1, 257, 341)
    with torch.no_grad():
        expected = net(odd_sized).numpy()

    net.merge_tuning()
    model = to_onnx(net)
    halve_weights(model)
    helper.set_model_props(model, {"classes": json.dumps(classes)})
    onnx.checker.check_model(model)
    session = onnxruntime.InferenceSession(model.SerializeToString())
    (logits,) = session.run(None, {"pixels": odd_sized.numpy()})
    np.testing.assert_allclose(logits, expected, atol=LOGIT_TOLERANCE)
    onnx.save(model, args.model_dir / "model.onnx")


if __name__ == "__main__":
    main()
