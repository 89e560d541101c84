<resources>
    <color name="launch_background">#0A1326</color>
    <color name="accent">#0F68BD</color>
</resources>
