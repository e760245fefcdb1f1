export const RECORD_STYLES = `
main{--dot:var(--brand);--tint:var(--pale);--dark:#0A4B25}
.amber{--dot:#C96A0A;--tint:#FFF0DB;--dark:#8A4500}
.red{--dot:#CC2B21;--tint:#FCE5E3;--dark:#A41B12}
.grey{--dot:#8A8C8D;--tint:var(--line);--dark:var(--soft)}
h3{font-size:1rem;margin:0}
ol{list-style:none;margin:12px 0 0;padding:0}
li p{margin:4px 0 0;white-space:pre-line}
.photo{display:block;width:100%;aspect-ratio:2;object-fit:cover;margin-bottom:16px}
.kicker{color:var(--brand);font-size:.875rem;font-weight:600}
.pill{display:inline-block;background:var(--tint);color:var(--dark);border-radius:14px;padding:2px 12px;margin:4px 6px 0 0;font-size:.875rem;font-weight:600}
dl{display:grid;grid-template-columns:fit-content(45%) 1fr;margin:16px 0 0}
dt,dd,.declared{margin:0;padding:8px 0;border-top:1px solid var(--line)}
dt{color:var(--soft);font-size:.875rem;line-height:1.5rem;padding-right:16px}
dd{font-weight:500}
.remark{background:var(--tint);color:var(--dark);border-color:var(--tint)}
.remark h2{font-size:1rem;margin:0}
.timeline li{position:relative;padding:0 0 20px 28px}
.timeline li:before,.timeline li:after{content:"";position:absolute}
.timeline li:before{left:0;top:5px;width:14px;height:14px;border-radius:50%;background:var(--dot)}
.timeline li:after{left:6px;top:23px;bottom:0;width:2px;background:var(--line)}
.timeline li:last-child{padding-bottom:0}
.timeline li:last-child:after{display:none}
.grey h3,.grey p{color:var(--soft);text-decoration:line-through}
.corrections li{border-top:1px solid var(--line);padding:8px 0}
.pages{display:flex;align-items:center;justify-content:space-between}
.link{display:inline-block;padding:12px 0;font-weight:600}
@media print{.link{display:none}li{break-inside:avoid}}
`;
