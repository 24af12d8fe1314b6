<resources>
    <color name="background">#FFFFFF</color>
    <color name="foreground">#000000</color>
</resources>
