<!-- The same values as in src/shared/theme/colors.ts. -->
<resources>
    <color name="accent">#016AB9</color>
    <color name="page_background">#F7F6FB</color>
    <color name="launch_background">#7A3FD8</color>
</resources>
