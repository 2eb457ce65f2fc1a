// Icons are decorative, and their SVG elements would double the size of each rendered tree.
const EmptyIcon = () => null;

export default EmptyIcon;
