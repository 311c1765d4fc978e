<resources>
    <color name="accent">#0A6657</color>
    <color name="background">#F1F3F1</color>
    <color name="caution">#8A4A00</color>
    <color name="secondary_text">#525E5A</color>
    <color name="surface">#FDFDFC</color>
    <color name="text">#17201D</color>
    <color name="launcher_background">#0A6657</color>
</resources>
