// onnxruntime-node uploads telemetry on Linux unless this is set before it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';
