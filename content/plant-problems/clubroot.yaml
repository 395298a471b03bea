kind: disease
text:
  en:
    name: Clubroot
    signs: Cabbage-family plants stay stunted and wilt on warm days, with swollen, distorted roots.
    remedy: Lime acid soil, improve drainage and set out large pot-raised plants of resistant varieties. Destroy the roots and rest the bed from brassicas for seven years.
  es:
    name: Hernia de la col
    signs: Las coles y sus parientes no crecen y se marchitan con el calor, con raíces hinchadas y deformes.
    remedy: Encala el suelo ácido, drena y trasplanta plantas grandes de variedades resistentes. Destruye las raíces y no repitas crucíferas en siete años.
  fr:
    name: Hernie du chou
    signs: Choux et cousins végètent et fanent par temps chaud, les racines enflées et difformes.
    remedy: Chaulez les sols acides, drainez et repiquez de gros plants en motte de variétés résistantes. Détruisez les racines et attendez sept ans avant d’autres crucifères.
  de:
    name: Kohlhernie
    signs: Kohlgewächse kümmern und welken an warmen Tagen, die Wurzeln sind knollig verdickt.
    remedy: Sauren Boden kalken, Staunässe beheben und kräftige Topfpflanzen resistenter Sorten setzen. Wurzeln vernichten und sieben Jahre keine Kreuzblütler anbauen.
  pt:
    name: Hérnia das crucíferas
    signs: Couves e parentes não crescem e murcham no calor, com raízes inchadas e deformadas.
    remedy: Faça calagem, drene e transplante mudas grandes de variedades resistentes. Destrua as raízes e fique sete anos sem brássicas no canteiro.
  it:
    name: Ernia del cavolo
    signs: Cavoli e affini restano stentati e appassiscono col caldo, con radici gonfie e deformi.
    remedy: Correggi con calce i suoli acidi, drena e trapianta piante robuste di varietà resistenti. Distruggi le radici e sospendi le crucifere per sette anni.
  tr:
    name: Lahana kök uru
    signs: Lahanagiller bodur kalır, sıcak günlerde solar; kökleri şiş ve biçimsizdir.
    remedy: Asitli toprağı kireçleyin, drenajı düzeltin, dayanıklı çeşitlerin iri fidelerini dikin. Kökleri imha edip yedi yıl lahanagil ekmeyin.
  ar:
    name: تدرن جذور الكرنب
    signs: تتقزم نباتات الفصيلة الكرنبية وتذبل في الأيام الدافئة، وجذورها منتفخة مشوهة.
    remedy: أضف الجير للتربة الحمضية وحسّن الصرف واشتل نباتات كبيرة من أصناف مقاومة. أتلف الجذور وأرح الحوض من الصليبيات سبع سنوات.
