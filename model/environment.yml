name: duoc-mua-model
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - torchvision=*=cpu*
  - timm=1.0
  - safetensors
  - onnx=1.21
  - onnxruntime=1.24.*=*cpu*
  - numpy=2
  - pillow=12
  - scipy
  - ruff=0.16
  - mypy=1.20
