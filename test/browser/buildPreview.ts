export default function buildPreview() {}
