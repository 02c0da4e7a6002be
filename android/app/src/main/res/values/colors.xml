<resources>
    <color name="background">#090B0F</color>
    <color name="accent">#5CABFF</color>
</resources>
