<resources>
    <color name="accent">#62B5FF</color>
    <color name="page_background">#121126</color>
    <color name="launch_background">#4B2A8F</color>
</resources>
