<resources>
    <color name="brand">#1a6b3c</color>
    <color name="bootsplash_background">#1a6b3c</color>
</resources>
