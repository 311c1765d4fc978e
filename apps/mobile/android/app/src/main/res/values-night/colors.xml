<resources>
    <color name="accent">#72C7B1</color>
    <color name="background">#0B0F0E</color>
    <color name="caution">#E2AC66</color>
    <color name="secondary_text">#9BA8A3</color>
    <color name="surface">#171D1B</color>
    <color name="text">#DCE3E0</color>
</resources>
