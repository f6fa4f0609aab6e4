name: salueng-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - freetype=2.14.3
  - freetype-py=2.5.1
  - numpy=2.5.4
  - onnx=1.21.0
  - py-opencv=4.13.0=headless*
  - pytorch-cpu=2.10.0
  - rapidfuzz=3.14.6
  # Checks and tests
  - mypy=1.20.0
  - onnxruntime=1.24.2=*cpu
  - pytest=9.1.1
  - ruff=0.16.9
