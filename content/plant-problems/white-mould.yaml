kind: disease
text:
  en:
    name: White mould
    signs: Stems rot and bleach under cottony growth that hides hard black grains like mouse droppings.
    remedy: Remove whole plants before the grains drop, and keep them out of the compost. Open up the rows and grow cereals there for several years.
  es:
    name: Moho blanco
    signs: Los tallos se pudren y blanquean bajo un algodón que esconde granos negros y duros como excrementos de ratón.
    remedy: Saca las plantas enteras antes de que caigan los granos y no las compostes. Abre las hileras y siembra allí cereales varios años.
  fr:
    name: Sclérotiniose
    signs: Les tiges pourrissent et blanchissent sous une ouate cachant des grains noirs et durs comme des crottes de souris.
    remedy: Enlevez les plantes entières avant la chute des grains, sans les composter. Écartez les rangs et cultivez-y des céréales plusieurs années.
  de:
    name: Sklerotinia-Fäule
    signs: Stängel faulen und bleichen unter watteartigem Geflecht mit harten schwarzen Körnern wie Mäusekot.
    remedy: Ganze Pflanzen entfernen, bevor die Körner abfallen, und nicht kompostieren. Reihen lockern und dort mehrere Jahre Getreide anbauen.
  pt:
    name: Mofo-branco
    signs: Os caules apodrecem e branqueiam sob um algodão que esconde grãos pretos e duros como fezes de rato.
    remedy: Retire as plantas inteiras antes que os grãos caiam e não as composte. Abra as linhas e cultive ali gramíneas por vários anos.
  it:
    name: Sclerotinia
    signs: I fusti marciscono e sbiancano sotto un feltro cotonoso che cela granelli neri e duri come escrementi di topo.
    remedy: Togli le piante intere prima che i granelli cadano, senza compostarle. Allarga le file e coltiva lì cereali per alcuni anni.
  tr:
    name: Beyaz çürüklük
    signs: Saplar pamuksu küf altında çürüyüp ağarır; içinde fare pisliği gibi sert siyah taneler bulunur.
    remedy: Taneler dökülmeden bitkiyi tümüyle çıkarın, komposta atmayın. Sıraları açın ve orada birkaç yıl tahıl yetiştirin.
  ar:
    name: العفن الأبيض
    signs: تتعفن السوق وتبيضّ تحت نمو قطني يخفي أجسامًا سوداء صلبة كبعر الفأر.
    remedy: أزل النبات كاملًا قبل سقوط تلك الأجسام ولا تضعه في الكمبوست. وسّع الخطوط وازرع الحبوب هناك عدة سنوات.
