"""A convolutional and recurrent network that maps a line image to one prediction a frame."""

import torch
from torch import Tensor, nn

from alphabet import GROUP_SIZES

HIDDEN_SIZE = 256
LSTM_LAYER_COUNT = 2


class Convolution(nn.Module):
    """Convolution, batch normalisation and ReLU.

    The kernel is stored as a matrix because torch.optim.Muon accepts only two dimensions. Its
    four-dimensional view is in channels-last order, which is the fastest on a CPU.
    """

    def __init__(
        self,
        in_channels: int,
        out_channels: int,
        kernel_size: tuple[int, int],
        stride: tuple[int, int] = (1, 1),
        padding: tuple[int, int] | None = None,
    ) -> None:
        super().__init__()
        height, width = kernel_size
        self.kernel_shape = (out_channels, height, width, in_channels)
        self.stride = stride
        self.padding = padding or (height // 2, width // 2)
        self.weight = nn.Parameter(torch.empty(out_channels, height * width * in_channels))
        nn.init.kaiming_uniform_(self.weight, a=5**0.5)  # As in nn.Conv2d.
        self.normalization = nn.BatchNorm2d(out_channels, momentum=0.03)

    def forward(self, features: Tensor) -> Tensor:
        kernel = self.weight.view(self.kernel_shape).permute(0, 3, 1, 2)
        output = nn.functional.conv2d(features, kernel, stride=self.stride, padding=self.padding)
        return torch.relu_(self.normalization(output))


class ResidualConvolution(Convolution):
    def __init__(self, channels: int, kernel_size: tuple[int, int]) -> None:
        super().__init__(channels, channels, kernel_size)

    def forward(self, features: Tensor) -> Tensor:
        return features + super().forward(features)


def standardize_images(images: Tensor) -> Tensor:
    centered = images - images.mean((2, 3), keepdim=True)
    # The constant, in grey levels, keeps the noise of a blank crop from being amplified.
    return centered / (centered.square().mean((2, 3), keepdim=True).sqrt() + 2)


class Recognizer(nn.Module):
    """Maps grey levels [batch, 1, 40, width] to logits [frames, batch, sum(GROUP_SIZES)]."""

    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            Convolution(1, 32, (5, 5), stride=(2, 2)),
            Convolution(32, 64, (3, 3), stride=(2, 2)),
            ResidualConvolution(64, (3, 3)),
            Convolution(64, 96, (3, 3), stride=(2, 1)),
            ResidualConvolution(96, (3, 3)),
            Convolution(96, HIDDEN_SIZE, (5, 1), padding=(0, 0)),
            ResidualConvolution(HIDDEN_SIZE, (1, 3)),
        )
        self.lstms = nn.ModuleList(
            nn.LSTM(HIDDEN_SIZE, HIDDEN_SIZE // 2, bidirectional=True)
            for _ in range(LSTM_LAYER_COUNT)
        )
        self.head = nn.Linear(HIDDEN_SIZE, sum(GROUP_SIZES))

    def forward(self, images: Tensor) -> Tensor:
        frames = self.convolutions(standardize_images(images)).squeeze(2).permute(2, 0, 1)
        for lstm in self.lstms:
            # An LSTM's output is within ±1, so it is scaled to the range of the features.
            frames = frames + 2 * lstm(frames)[0]
        return self.head(frames)
