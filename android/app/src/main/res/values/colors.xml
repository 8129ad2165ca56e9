<resources>
    <color name="hero">#0D0D1A</color>
    <color name="accent">#1565C0</color>
</resources>
