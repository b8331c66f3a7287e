package main

import (
	"slices"

	"windrow/server/internal/drafting"
)

// scriptedSentences holds the sentences of dev/speech/scriptedVisit.js that a note quotes.
var scriptedSentences = []drafting.Translations{
	{
		"en": "I feel much better, and my cough is almost gone.",
		"es": "Me siento mucho mejor y ya casi no tengo tos.",
	},
	{
		"en": "You were admitted on Monday with fever and shortness of breath.",
		"es": "Usted ingresó el lunes con fiebre y falta de aire.",
	},
	{
		"en": "Your diagnosis is pneumonia in the right lower lung.",
		"es": "Su diagnóstico es neumonía en la parte baja del pulmón derecho.",
	},
	{
		"en": "We treated you with IV ceftriaxone and oxygen for 3 days.",
		"es": "La tratamos con ceftriaxona intravenosa y oxígeno durante 3 días.",
	},
	{
		"en": "Your oxygen has improved to 96 percent on room air.",
		"es": "Su oxígeno mejoró a 96 por ciento al aire ambiente.",
	},
	{
		"en": "No chest pain, I just get a little tired when I walk.",
		"es": "No tengo dolor de pecho, solo me canso un poco al caminar.",
	},
	{
		"en": "Yes, I'm allergic to sulfa, it gives me a rash.",
		"es": "Sí, soy alérgica a las sulfas, me dan sarpullido.",
	},
	{
		"en": "You will start amoxicillin 1000 milligrams three times a day for 4 days.",
		"es": "Usted va a empezar amoxicilina 1000 miligramos tres veces al día por 4 días.",
	},
	{
		"en": "Continue your lisinopril 10 milligrams once a day.",
		"es": "Siga tomando su lisinopril 10 miligramos una vez al día.",
	},
	{
		"en": "Please stop the ibuprofen, because it is hard on your kidneys.",
		"es": "Deje de tomar el ibuprofeno, porque puede dañar sus riñones.",
	},
	{
		"en": "You can take acetaminophen 650 milligrams every 6 hours as needed.",
		"es": "Usted puede tomar acetaminofén 650 miligramos cada 6 horas si lo necesita.",
	},
	{
		"en": "Your blood culture results are still pending, and we will call you on Friday.",
		"es": "Los resultados de sus hemocultivos siguen pendientes y le vamos a llamar el viernes.",
	},
	{
		"en": "I want you to follow up at the clinic in 1 week.",
		"es": "Quiero que venga a la clínica para su cita de seguimiento en 1 semana.",
	},
	{
		"en": "We will schedule your repeat chest X-ray in 6 weeks.",
		"es": "Vamos a programar su próxima radiografía de tórax en 6 semanas.",
	},
	{
		"en": "Call us if your fever comes back or your cough gets worse.",
		"es": "Llámenos si le vuelve la fiebre o si su tos empeora.",
	},
	{
		"en": "Go to the emergency room if you have trouble breathing or chest pain.",
		"es": "Vaya a urgencias si tiene dificultad para respirar o dolor de pecho.",
	},
}

// translateSentence returns any sentence outside scriptedSentences unchanged.
func translateSentence(sentence, languageTag string) string {
	index := slices.IndexFunc(scriptedSentences, func(texts drafting.Translations) bool {
		return texts["en"] == sentence || texts["es"] == sentence
	})
	if index < 0 {
		return sentence
	}
	return scriptedSentences[index].GetText(languageTag)
}
