<resources>
    <color name="accent">#2196F3</color>
</resources>
